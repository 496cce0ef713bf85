import { buildContactDetails, buildContactFormValues, parseTags } from '../contactForm';

test.each(['+15125550142', '+442079460321', '+390236618300', '1.41556E+10'])(
  'an edit to the name leaves the number %s unchanged',
  (phone) => {
    const values = { ...buildContactFormValues({ phones: [phone] }, 'US'), firstName: 'Maya' };

    expect(buildContactDetails(values, 'US').phones).toEqual([phone]);
  },
);

test('tags are trimmed and deduplicated', () => {
  expect(parseTags(' auto, home,,auto ')).toEqual(['auto', 'home']);
});
