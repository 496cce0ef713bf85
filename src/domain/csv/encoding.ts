import { Buffer } from 'buffer';
import iconv from 'iconv-lite';

/** The character sets that spreadsheets and mail programs use in the app's languages. */
export const CSV_ENCODINGS = [
  'utf-8',
  'windows-1252',
  'utf-16',
  'macintosh',
  'windows-1250',
  'windows-1251',
  'windows-1256',
  'shift_jis',
  'gb18030',
  'big5',
  'euc-kr',
] as const;

export type CsvEncoding = (typeof CSV_ENCODINGS)[number];

export const DEFAULT_CSV_ENCODING: CsvEncoding = 'utf-8';

/** Decodes `bytes` without their byte-order mark. An invalid sequence becomes U+FFFD. */
export function decodeText(bytes: Uint8Array, encoding: string): string {
  return iconv.decode(Buffer.from(bytes), encoding);
}

/** Replacement and NUL characters show that `text` was decoded with the wrong encoding. */
export function isGarbledText(text: string): boolean {
  return text.includes('\uFFFD') || text.includes('\0');
}
