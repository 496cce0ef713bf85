import { SegmentedMessage } from 'sms-segments-calculator';

export const MAX_SMS_SEGMENT_COUNT = 10;

// ASCII characters that occupy one GSM-7 septet.
const SINGLE_SEPTET_PATTERN = /[\n -Z_a-z]+/g;
// Cyrillic, Arabic, kana and Han letters, which each occupy one UCS-2 code unit.
const SINGLE_CODE_UNIT_PATTERN =
  /[\u0410-\u044f\u0621-\u064a\u3041-\u3096\u30a1-\u30fa\u4e00-\u9fff]+/g;

export interface SmsAnalysis {
  characterCount: number;
  segmentCount: number;
  /** The first character outside GSM-7, which forces the whole text into UCS-2. */
  ucs2Character?: string;
}

export function countSmsSegments(text: string): number {
  return new SegmentedMessage(text).segmentsCount;
}

export function exceedsSegmentLimit(text: string): boolean {
  return countSmsSegments(text) > MAX_SMS_SEGMENT_COUNT;
}

export function analyzeSms(text: string): SmsAnalysis {
  const message = new SegmentedMessage(text);
  return {
    characterCount: message.numberOfCharacters,
    segmentCount: message.segmentsCount,
    ucs2Character: message.getNonGsmCharacters()[0],
  };
}

/** Returns a countSmsSegments that counts once for texts that differ in equally wide characters. */
export function createSegmentCounter(): (text: string) => number {
  const segmentCounts = new Map<string, number>();
  return (text) => {
    const canonicalText = text
      .replace(SINGLE_SEPTET_PATTERN, (run) => 'a'.repeat(run.length))
      .replace(SINGLE_CODE_UNIT_PATTERN, (run) => '\u4e00'.repeat(run.length));
    const segmentCount = segmentCounts.get(canonicalText) ?? countSmsSegments(canonicalText);
    segmentCounts.set(canonicalText, segmentCount);
    return segmentCount;
  };
}
