import { migrateDatabase } from '@/db/migrate';
import bundledMigrations from '@/db/migrations/bundle.json';
import { createSignedInDevice } from '@dev/testing/device';
import { buildMember, buildOrganization, MEMBER_ID } from '@dev/testing/records';

import { getDatabaseFileName } from '../memberData';
import { updateProfile } from '../profile';
import { closeSession, loadSession, saveSession } from '../session';
import { listOps } from '../sync/queue';
import { getSyncState } from '../sync/state';

const NEXT_MIGRATIONS = [...bundledMigrations, ['ALTER TABLE contacts ADD nickname text']];
let db, gateways, session;

beforeEach(async () => {
  ({ db, gateways, session } = await createSignedInDevice());
  await updateProfile(session, { name: 'Samuel Rivera' });
});

function signInAs(memberId) {
  return saveSession(gateways, {
    token: 'new-token',
    member: buildMember({ id: memberId }),
    organization: buildOrganization(),
  });
}

test("rule 5: queued ops wait for the same member's next sign-in", async () => {
  await closeSession(session);

  const nextSession = await signInAs(MEMBER_ID);

  expect(await listOps(nextSession.database.db)).toMatchObject([
    { payload: { name: 'Samuel Rivera' } },
  ]);
});

test('rule 5: another member gets a separate database', async () => {
  await closeSession(session);

  const otherSession = await signInAs('other-member-id');

  expect(await listOps(otherSession.database.db)).toEqual([]);
});

test('rule 5: a migration keeps the queue', async () => {
  const expectedOps = await listOps(db);

  await migrateDatabase(session.database, NEXT_MIGRATIONS);

  expect(await listOps(db)).toEqual(expectedOps);
});

test('rule 5: a migration resets the cursor', async () => {
  await migrateDatabase(session.database, NEXT_MIGRATIONS);

  expect(await getSyncState(db)).toMatchObject({ cursor: '' });
});

test('a token that outlived its database is discarded', async () => {
  await gateways.database.deleteDatabase(getDatabaseFileName(MEMBER_ID));

  expect(await loadSession(gateways)).toBeNull();
});
