// Unicode directional marks (UAX #9) for displayed text. They must never be stored or sent.
import { isRightToLeft } from '.';

const RIGHT_TO_LEFT_MARK = '\u200F';
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const FIELD_SEPARATOR = '·';
const FIELD_PATTERN = /[^·\s](?:[^·]*[^·\s])?/g;
const ARABIC_LETTER_PATTERN = /[\u0621-\u064A]/;

/** Keeps `text`, such as a phone number, in its own order inside right-to-left text. */
export function isolateLeftToRight(text: string): string {
  if (text === '' || !isRightToLeft()) return text;
  return LEFT_TO_RIGHT_ISOLATE + text + POP_DIRECTIONAL_ISOLATE;
}

/**
 * In a right-to-left language, orders a mixed `text` and its fields from the right. Otherwise a
 * leading Latin name would set the direction, and capture the digits of a date that follows it.
 */
export function markTextDirection(text: string): string {
  if (!isRightToLeft()) return text;
  if (!ARABIC_LETTER_PATTERN.test(text) && !text.includes(FIELD_SEPARATOR)) return text;
  const fields = text.replace(FIELD_PATTERN, (field) =>
    ARABIC_LETTER_PATTERN.test(field) ? RIGHT_TO_LEFT_MARK + field : isolateLeftToRight(field),
  );
  return RIGHT_TO_LEFT_MARK + fields;
}
