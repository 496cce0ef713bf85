// Arabic-Indic, Persian, Devanagari and full-width digits, which localized keypads type.
const DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\uff10-\uff19]/g;
const ZERO_CODES = [0xff10, 0x966, 0x6f0, 0x660];

export function convertToAsciiDigits(text: string): string {
  return text.replace(DIGIT_PATTERN, (digit) => {
    const code = digit.charCodeAt(0);
    return String(code - (ZERO_CODES.find((zeroCode) => zeroCode <= code) ?? code));
  });
}
