import { formatEmail } from '../emailText';

test.each([
  ['ana.ruiz@acme.example', ['ana.ruiz', '@acme.example']],
  ['ana@loneoakveterinary.example', ['ana', '@loneoakveterinary', '.example']],
])('%s can wrap into %j', (email, expectedLines) => {
  expect(formatEmail(email).split('\u200B')).toEqual(expectedLines);
});
