import { buildLinkPatch, EMPTY_FIELDS, isSamePerson, normalizeEntry } from '../addressBook';

const previous = {
  firstName: 'Maya',
  lastName: 'Alvarez',
  company: 'Alvarez Roofing',
  email: '',
  phones: ['+15125550142'],
};

test.each([
  {
    name: 'an edited name is copied',
    source: { lastName: 'Chen' },
    expected: { lastName: 'Chen' },
  },
  {
    name: 'an added email is copied',
    source: { email: 'maya@roofing.example' },
    expected: { email: 'maya@roofing.example' },
  },
  { name: 'a removal is not copied', source: { company: '', phones: [] }, expected: {} },
  {
    name: 'a value that the target also edited is retained',
    source: { company: 'Chen Roofing' },
    target: { company: 'Austin Roofing' },
    expected: {},
  },
  {
    name: 'an edited number is replaced at its index',
    source: { phones: ['+15125550143'] },
    target: { phones: ['(512) 555-0142', '415-555-0111'] },
    expected: { phones: ['+15125550143', '415-555-0111'] },
  },
  {
    name: 'an added number is appended',
    source: { phones: ['+15125550143', '+15125550142'] },
    expected: { phones: ['+15125550142', '+15125550143'] },
  },
  {
    name: 'a number that the target has in another format is not repeated',
    source: { phones: ['+15125550142', '+14155550111'] },
    target: { phones: ['415.555.0111'] },
    expected: {},
  },
])('$name', ({ source, target, expected }) => {
  const change = { previous, current: { ...previous, ...source } };

  expect(buildLinkPatch({ ...previous, ...target }, change, 'US')).toEqual(expected);
});

test('a new link fills empty fields and retains a nickname', () => {
  const target = { ...EMPTY_FIELDS, firstName: 'Mom', phones: ['5125550142'] };

  const patch = buildLinkPatch(target, { previous: EMPTY_FIELDS, current: previous }, 'US');

  expect(patch).toEqual({ company: 'Alvarez Roofing' });
});

test('an entry is normalized to values that the server accepts', () => {
  const entry = {
    ...previous,
    company: 'x'.repeat(300),
    email: 'n/a',
    phones: ['512-555-0142', ''],
  };

  expect(normalizeEntry(entry, 'US')).toEqual({ ...previous, company: 'x'.repeat(255) });
});

test.each([
  ['a new name', previous, { firstName: 'Mom', lastName: '' }, true],
  ['a new number', previous, { phones: ['+14155550111'] }, true],
  ['a new last name and number', previous, { lastName: 'Chen', phones: ['+14155550111'] }, false],
  ['no number and a new last name', { ...previous, phones: [] }, { lastName: 'Chen' }, true],
])('the identity of an entry with %s is recognized correctly', (_, snapshot, edits, expected) => {
  expect(isSamePerson(snapshot, { ...snapshot, ...edits })).toBe(expected);
});
