import { SegmentedMessage } from 'sms-segments-calculator';

export const MAX_SMS_SEGMENT_COUNT = 10;

const GSM7_CAPACITY = { single: 160, concatenated: 153 };
const UCS2_CAPACITY = { single: 70, concatenated: 67 };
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

/** Returns an equivalent of countSmsSegments that is fast for many similar texts. */
export function createSegmentCounter(): (text: string) => number {
  const analyses = new Map<string, SmsAnalysis>();

  function getAnalysis(text: string): SmsAnalysis {
    const analysis = analyses.get(text) ?? analyzeSms(text);
    analyses.set(text, analysis);
    return analysis;
  }

  return (text) => {
    const canonicalText = text
      .replace(SINGLE_SEPTET_PATTERN, (run) => 'a'.repeat(run.length))
      .replace(SINGLE_CODE_UNIT_PATTERN, (run) => 'ж'.repeat(run.length));
    const otherText = canonicalText.replace(/a+/g, '').replace(/ж+/g, 'ж');
    const { ucs2Character, characterCount } = getAnalysis(otherText);
    const { single, concatenated } = ucs2Character ? UCS2_CAPACITY : GSM7_CAPACITY;
    // A character of several units is never split, which can leave a segment partly empty.
    const areSegmentsFull = ucs2Character
      ? hasOnlyLettersAtBoundaries(canonicalText)
      : characterCount === otherText.length;
    if (!areSegmentsFull) return getAnalysis(canonicalText).segmentCount;
    return text.length <= single ? 1 : Math.ceil(text.length / concatenated);
  };
}

function hasOnlyLettersAtBoundaries(canonicalText: string): boolean {
  const segmentLength = UCS2_CAPACITY.concatenated;
  for (let index = segmentLength; index < canonicalText.length; index += segmentLength) {
    if (/[^aж]/.test(canonicalText.slice(index - 1, index + 1))) return false;
  }
  return true;
}
