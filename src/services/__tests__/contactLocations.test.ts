import { FAKE_POSITION, fakeLocation } from '@dev/gateways/location';
import { createSignedInDevice } from '@dev/testing/device';
import { buildContact } from '@dev/testing/records';

import { listNearbyContacts, pinContactToPosition } from '../contactLocations';
import { getContact } from '../contactQueries';
import { updateContact } from '../contacts';

const pinnedContact = buildContact({
  city: 'Waco',
  lat: 31.55,
  lng: -97.15,
  geocodePrecision: 'city',
});

test.each([
  ['at a high latitude', { lat: 60, lng: 10 }, { lat: 60, lng: 10.3 }, { lat: 60.2, lng: 10 }],
  [
    'across the 180th meridian',
    { lat: 0, lng: 179.9 },
    { lat: 0, lng: -179.9 },
    { lat: 0, lng: 179 },
  ],
])('the nearest contact is selected %s', async (_, origin, nearPin, farPin) => {
  const contact = [buildContact(), buildContact(farPin), buildContact(nearPin)];
  const { db } = await createSignedInDevice({ records: { contact } });

  expect(await listNearbyContacts(db, origin, 1)).toMatchObject([nearPin]);
});

test('an address edit removes the outdated pin before it syncs', async () => {
  const { session, db } = await createSignedInDevice({ records: { contact: [pinnedContact] } });

  await updateContact(session, { contactId: pinnedContact.id, fields: { city: 'Dallas' } });

  expect(await getContact(db, pinnedContact.id)).toMatchObject({
    lat: null,
    geocodePrecision: null,
  });
});

test('an imprecise position is refused as an exact pin', async () => {
  const getPosition = async () => ({ ...FAKE_POSITION, accuracyM: 2000 });
  const { session } = await createSignedInDevice({
    records: { contact: [pinnedContact] },
    gateways: { location: { ...fakeLocation, getPosition } },
  });

  await expect(pinContactToPosition(session, pinnedContact.id)).rejects.toMatchObject({
    code: 'location_imprecise',
  });
});
