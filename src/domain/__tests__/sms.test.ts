import fc from 'fast-check';

import { analyzeSms, countSmsSegments, createSegmentCounter } from '../sms';

test.each([
  ['a', 160, 1],
  ['a', 161, 2],
  ['a', 306, 2],
  ['a', 307, 3],
  ['€', 80, 1],
  ['€', 81, 2],
  ['ж', 70, 1],
  ['ж', 71, 2],
  ['😀', 36, 2],
])('%s repeated %i times takes %i segments', (character, length, expectedCount) => {
  expect(countSmsSegments(character.repeat(length))).toBe(expectedCount);
});

test.each([
  ['Café at 5 €', undefined],
  ['It’s ready', '’'],
  ['Done 👍🏽', '👍🏽'],
])('the character that forces UCS-2 in "%s" is %s', (text, expectedCharacter) => {
  expect(analyzeSms(text).ucs2Character).toBe(expectedCharacter);
});

test('createSegmentCounter agrees with countSmsSegments', () => {
  const countSegments = createSegmentCounter();
  const character = fc.constantFrom('b', ' ', '\n', '@', '[', '`', '€', 'é', 'ж', 'ب', '山', '👍🏽');
  const run = fc.tuple(character, fc.nat(90)).map(([text, length]) => text.repeat(length));

  fc.assert(
    fc.property(fc.array(run, { maxLength: 4 }), (runs) => {
      expect(countSegments(runs.join(''))).toBe(countSmsSegments(runs.join('')));
    }),
  );
});

test.each([
  ['€', 152, 152],
  ['😀', 66, 66],
])(
  '%s on a segment boundary moves to the next segment',
  (character, prefixLength, suffixLength) => {
    const text = 'b'.repeat(prefixLength) + character + 'b'.repeat(suffixLength);

    expect([countSmsSegments(text), createSegmentCounter()(text)]).toEqual([3, 3]);
  },
);
