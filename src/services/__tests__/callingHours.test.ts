import { activities } from '@/db/schema';
import { buildLead } from '@dev/testing/campaigns';
import { CAMPAIGN_ID, createCampaignDevice, logCall } from '@dev/testing/dialer';

import { deferOutsideHours } from '../callingHours';
import { createPendingCall } from '../calls';
import { getCampaign } from '../campaignQueries';

describe('at 07:00 for the first contact and 10:00 for the second', () => {
  async function createMorningDevice() {
    const contacts = [
      buildLead(1, { timeZones: ['America/Los_Angeles'] }),
      buildLead(2, { timeZones: ['America/New_York'] }),
    ];
    const device = await createCampaignDevice({}, contacts, {
      callingStartMinute: 480,
      callingEndMinute: 1260,
    });
    jest.useFakeTimers({ now: new Date('2027-01-08T10:00-05:00') });
    return device;
  }

  test('a call to the first is refused', async () => {
    const { session } = await createMorningDevice();

    await expect(
      createPendingCall(session, { contactId: 'lead-1', campaignId: CAMPAIGN_ID }),
    ).rejects.toMatchObject({ code: 'outside_calling_hours' });
  });

  test('deferring moves the first to the end', async () => {
    const { session, db } = await createMorningDevice();

    await deferOutsideHours(session, CAMPAIGN_ID);

    expect((await getCampaign(db, CAMPAIGN_ID)).queue).toEqual(['lead-2', 'lead-1']);
  });

  test('calling the first anyway is recorded on the call', async () => {
    const { session, db } = await createMorningDevice();

    await logCall(session, 'lead-1');

    expect(await db.select().from(activities)).toMatchObject([
      { meta: { outsideCallingHours: true } },
    ]);
  });
});
