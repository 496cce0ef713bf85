import { activateLocale, i18n } from '..';
import { markTextDirection } from '../bidi';
import { createFormatters } from '../formatters';

test.each([
  ['en', '(512) 555-0142'],
  ['ar', '\u2066(512) 555-0142\u2069'],
])('a phone number keeps its order in %s', async (language, expected) => {
  await activateLocale(language, []);

  const { formatPhone } = createFormatters(i18n.t, language, 'US', 'USD');

  expect(formatPhone('+15125550142')).toBe(expected);
});

test('a Latin currency symbol keeps its order in Arabic', async () => {
  await activateLocale('ar', []);

  const { formatMoney } = createFormatters(i18n.t, 'ar', 'US', 'USD');

  expect(formatMoney(11880)).toContain('\u2066US$\u2069');
});

test.each([
  ['ar', 'Elena Kim · 8 يناير', '\u200F\u2066Elena Kim\u2069 · \u200F8 يناير'],
  ['ar', '600 Congress Ave', '600 Congress Ave'],
  ['en', 'Elena Kim · Jan 8', 'Elena Kim · Jan 8'],
])(
  'only mixed right-to-left text gets direction marks: %s, %s',
  async (language, text, expected) => {
    await activateLocale(language, []);

    expect(markTextDirection(text)).toBe(expected);
  },
);
