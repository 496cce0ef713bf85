import { buildMergeValues, mergeText } from '../mergeFields';
import { buildTemplateFormSchema } from '../messageForms';

function buildValues(firstName = 'Maya') {
  return buildMergeValues(
    { firstName, lastName: 'Alvarez', company: null, city: 'Austin' },
    { member: { name: 'Sam Rivera' }, organization: { name: 'Acme Sales' } },
  );
}

test.each([
  ['Hi {{firstName}}, from {{myName}}', 'Hi Maya, from Sam Rivera'],
  ['{{ fullName }} in {{city}}', 'Maya Alvarez in Austin'],
  ['At {{company}}.', 'At .'],
  ['{{constructor}}', '{{constructor}}'],
])('"%s" merges to "%s"', (text, expectedText) => {
  expect(mergeText(text, buildValues())).toBe(expectedText);
});

test.each([
  ['Maya\r\nBcc: x', 'Maya Bcc: x'],
  ['<b>Maya</b>', '<b>Maya</b>'],
  ['{{city}} $&', '{{city}} $&'],
])('the name %j stays one line of text', (firstName, expectedText) => {
  expect(mergeText('{{firstName}}', buildValues(firstName))).toBe(expectedText);
});

test.each([
  ['an unknown merge field', { body: 'Hi {{frstName}}' }, ['body']],
  ['10 segments', { body: 'a'.repeat(1530) }, []],
  ['11 segments', { body: 'a'.repeat(1531) }, ['body']],
  ['a long email', { channel: 'email', subject: 'Hi', body: 'a'.repeat(1531) }, []],
  ['an email without a subject', { channel: 'email' }, ['subject']],
  ['an MMS without a file', { channel: 'mms' }, ['attachment']],
  ['600 KB by MMS', { channel: 'mms', attachment: { url: null, sizeBytes: 614_400 } }, []],
  [
    'over 600 KB by MMS',
    { channel: 'mms', attachment: { url: null, sizeBytes: 614_401 } },
    ['attachment'],
  ],
  ['over 600 KB as a link', { attachment: { url: null, sizeBytes: 614_401 } }, []],
])('the template form validates %s', (_, fields, expectedInvalidFields) => {
  const values = { name: 'Intro', channel: 'sms', subject: '', body: 'Hi', attachment: null };

  const { error } = buildTemplateFormSchema(buildValues()).safeParse({ ...values, ...fields });

  expect(error?.issues.flatMap((issue) => issue.path) ?? []).toEqual(expectedInvalidFields);
});
