import { createSignedInDevice } from '@dev/testing/device';
import { buildContact } from '@dev/testing/records';

import { searchContacts } from '../contactQueries';

const contacts = [
  buildContact({
    firstName: 'Chloé',
    lastName: 'Dubois',
    company: 'Atlas [Homes]',
    phones: ['+15125550142'],
  }),
  buildContact({
    firstName: 'Noah',
    lastName: 'Fischer',
    email: 'Noah@Cedar.example',
    phones: ['+442079460321'],
  }),
];

test.each([
  ['CHLOE', ['Chloé']],
  ['dubois chloé', ['Chloé']],
  ['atlas', ['Chloé']],
  ['noah@cedar', ['Noah']],
  ['(512) 555-01', ['Chloé']],
  ['0142', ['Chloé']],
  ['020 7946 0321', ['Noah']],
  ['[homes]', ['Chloé']],
  ['*', []],
  ['%', []],
  ['', ['Chloé', 'Noah']],
])('the query %j finds %j', async (query, expectedNames) => {
  const { db } = await createSignedInDevice({ records: { contact: contacts } });

  const matches = await searchContacts(db, { query }, 10);

  expect(matches.map((match) => match.firstName)).toEqual(expectedNames);
});
