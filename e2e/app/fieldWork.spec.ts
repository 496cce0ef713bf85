import { createRepAccount } from '../../dev/accounts';
import { PORT_BASE } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { fillField, getButton, getText, pressButton, setDeviceSwitch } from '../support/phone';
import { pullRecords, pushContact, pushRecord } from '../support/records';

test(
  "an offline edit and check-in sync to the manager's Team screen",
  { tag: '@acceptance-08' },
  async ({ manager, openPhone }) => {
    const rep = await createRepAccount(PORT_BASE, manager, 'Jordan Okafor');
    const contactId = await pushContact(rep);
    const managerPhone = await openPhone(manager, '/team');
    const repPhone = await openPhone(rep, `/contacts/${contactId}`);
    await pressButton(repPhone, 'Edit contact');
    await setDeviceSwitch(repPhone, 'Airplane mode', true);

    await fillField(repPhone, 'Address', '600 Congress Ave, Austin, TX 78701');
    await pressButton(repPhone, 'Save contact');
    await pressButton(repPhone, 'More');
    await pressButton(repPhone, 'Check in');
    await fillField(repPhone, 'Note (optional)', 'Roof survey');
    await pressButton(repPhone, 'Check in here');
    await expect(getText(repPhone, 'Check-in')).toBeVisible();
    await expect(getText(repPhone, '2 pending')).toBeVisible();
    await setDeviceSwitch(repPhone, 'Airplane mode', false);

    await expect(getButton(managerPhone, /Jordan Okafor.*Near Austin, TX/)).toBeVisible();
    await expect(getText(repPhone, '2 pending')).toBeHidden();
    await expect
      .poll(() => pullRecords(manager, 'contact'))
      .toMatchObject([
        { address: '600 Congress Ave, Austin, TX 78701', geocodePrecision: 'postal' },
      ]);
  },
);

test(
  '4 of 10 leads called is 40%, and the table repeats the chart',
  { tag: '@acceptance-09' },
  async ({ manager, openPhone }) => {
    const repA = await createRepAccount(PORT_BASE, manager, 'Jordan Okafor');
    const repB = await createRepAccount(PORT_BASE, manager, 'Elena Kim');
    const outcomes = ['connected', 'connected', 'connected', 'no_answer'] as const;
    for (let index = 0; index < 10; index += 1) {
      const contactId = await pushContact(manager, { ownerId: repA.member.id });
      const outcome = outcomes[index];
      const at = new Date().toISOString();
      if (outcome) await pushRecord(repA, 'activity', { type: 'call', contactId, outcome, at });
    }

    const managerPhone = await openPhone(manager, '/reports');
    await expect(managerPhone.getByLabel('Jordan Okafor, 40%, 4 of 10 contacts')).toContainText(
      '40%',
    );
    await expect(managerPhone.getByRole('list').first().getByRole('listitem')).toHaveText([
      'Connected3',
      'No answer1',
    ]);
    await pressButton(managerPhone, 'Show Call outcomes as a table');
    await expect(managerPhone.getByRole('cell')).toHaveText(
      [
        ['Connected', '3', '75%'],
        ['No answer', '1', '25%'],
        ['Total', '4', '100%'],
      ].flat(),
    );

    const repPhone = await openPhone(repB, '/reports');
    await expect(getText(repPhone, 'No contacts assigned')).toBeVisible();
    await expect(getText(repPhone, 'Jordan Okafor')).toBeHidden();
  },
);
