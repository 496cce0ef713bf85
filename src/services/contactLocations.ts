import { and, isNotNull, sql } from 'drizzle-orm';

import type { Db } from '@/db/database';
import { type Contact, contactEntity, contacts } from '@/db/schema';
import { AppError, getErrorCode } from '@/domain/errors';
import { calculateDistanceM, convertToRadians, type Coordinates } from '@/domain/geo';

import { CONTACT_WITH_STATUS_COLUMNS, type ContactWithStatus, getContact } from './contactQueries';
import type { ServiceContext } from './context';
import { getCurrentPosition } from './location';
import type { Session } from './session';
import { commitAction } from './sync/action';

const MAX_PIN_ACCURACY_M = 100;

export type ContactPin = Pick<Contact, 'lat' | 'lng' | 'geocodePrecision'>;
export type NearbyContact = Omit<ContactWithStatus, keyof Coordinates> &
  Coordinates & { distanceM: number };

export async function listNearbyContacts(
  db: Db,
  origin: Coordinates,
  limit: number,
): Promise<NearbyContact[]> {
  // SQLite selects by equirectangular distance, since it may lack trigonometric functions.
  const latOffset = sql`(${contacts.lat} - ${origin.lat})`;
  const lngDegrees = sql`abs(${contacts.lng} - ${origin.lng})`;
  const lngScale = Math.cos(convertToRadians(origin.lat));
  const lngOffset = sql`(min(${lngDegrees}, 360 - ${lngDegrees}) * ${lngScale})`;
  const rows = await db
    .select({
      ...CONTACT_WITH_STATUS_COLUMNS,
      lat: sql<number>`${contacts.lat}`,
      lng: sql<number>`${contacts.lng}`,
    })
    .from(contacts)
    .where(and(isNotNull(contacts.lat), isNotNull(contacts.lng)))
    .orderBy(sql`${latOffset} * ${latOffset} + ${lngOffset} * ${lngOffset}`, contacts.sortKey)
    .limit(limit);
  return rows
    .map((row) => ({ ...row, distanceM: calculateDistanceM(origin, row) }))
    .sort((first, second) => first.distanceM - second.distanceM);
}

/** Geocodes an address without storing the result. */
export async function fetchContactPin(
  { api }: ServiceContext,
  { address, city }: Pick<Contact, 'address' | 'city'>,
): Promise<ContactPin> {
  try {
    const body = { address: address ?? '', city };
    const { lat, lng, precision } = await api.request('post', '/geocode', { body });
    return { lat, lng, geocodePrecision: precision };
  } catch (error) {
    if (getErrorCode(error) !== 'address_not_found') throw error;
    return { lat: null, lng: null, geocodePrecision: 'not_found' };
  }
}

/** Returns the previous pin. */
export async function pinContactToPosition(
  session: Session,
  contactId: string,
): Promise<ContactPin> {
  const { lat, lng, accuracyM } = await getCurrentPosition(session.gateways.location);
  if (accuracyM > MAX_PIN_ACCURACY_M) {
    throw new AppError(
      'location_imprecise',
      `accuracyM=${accuracyM} exceeds ${MAX_PIN_ACCURACY_M}`,
    );
  }
  return setContactPin(session, { contactId, pin: { lat, lng, geocodePrecision: 'exact' } });
}

/** Returns the previous pin. */
export function setContactPin(
  context: ServiceContext,
  { contactId, pin }: { contactId: string; pin: ContactPin },
): Promise<ContactPin> {
  return commitAction(context, async (action) => {
    const contact = await getContact(action.db, contactId);
    if (action.updateRecord(contactEntity, contact, pin).length > 0) {
      action.logActivity({ type: 'edit', contactId, meta: { event: 'contactPinned' } });
    }
    return { lat: contact.lat, lng: contact.lng, geocodePrecision: contact.geocodePrecision };
  });
}
