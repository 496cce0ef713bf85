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

const SAMPLE_COUNT = 5;
const SAMPLE_LENGTH = 80;

/** Decodes `bytes` without their byte-order mark. An invalid sequence becomes U+FFFD. */
export function decodeText(bytes: Uint8Array, encoding: string): string {
  return iconv.decode(Buffer.from(bytes), encoding);
}

/** Replacement and NUL characters show that `text` was decoded with the wrong encoding. */
export function isGarbledText(text: string): boolean {
  return text.includes('\uFFFD') || text.includes('\0');
}

/** Returns cells that show whether the encoding is right: those outside ASCII, or else the first. */
export function listEncodingSamples(text: string): string[] {
  const cells = text.replace(/\0/g, '\uFFFD').match(/[^\s,;"][^,;"\t\r\n]*/g) ?? [];
  const nonAsciiCells = cells.filter((cell) => /[^ -~]/.test(cell));
  const samples = [...new Set(nonAsciiCells.length > 0 ? nonAsciiCells : cells)];
  return samples.slice(0, SAMPLE_COUNT).map((sample) => sample.slice(0, SAMPLE_LENGTH));
}
