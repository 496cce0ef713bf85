import duplicateVectors from '../../../test-vectors/duplicates.json';
import phoneVectors from '../../../test-vectors/phone-numbers.json';
import { buildContactDetails, buildContactFormValues } from '../contactForm';
import { DuplicateIndex } from '../duplicates';
import { type CountryCode, normalizePhoneNumber } from '../phoneNumbers';

test.each(phoneVectors)('normalizes $input in $country to $e164', ({ input, country, e164 }) => {
  expect(normalizePhoneNumber(input, country as CountryCode)).toBe(e164);
});

test.each(duplicateVectors)('matches $name: $isDuplicate', ({ first, second, isDuplicate }) => {
  const match = new DuplicateIndex([first]).findMatch(second);

  expect(match !== null).toBe(isDuplicate);
});

test('keeps a foreign number when the name is edited', () => {
  const formValues = buildContactFormValues({ phones: ['+442079460321'] }, 'US');

  const details = buildContactDetails({ ...formValues, firstName: 'Maya' }, 'US');

  expect(details.phones).toEqual(['+442079460321']);
});
