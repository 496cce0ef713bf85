import { expect, openLink, submitSignIn, test } from './fixtures';
import { createRepAccount } from '../../dev/accounts';
import { PORT_BASE } from '../support/environment';
import { fillField, pressButton } from '../support/phone';

test('a rep is told to use the phone app', async ({ page, manager }) => {
  const rep = await createRepAccount(PORT_BASE, manager, 'Jordan Okafor');
  await page.goto('');

  await submitSignIn(page, rep.member.email);

  await expect(page.getByRole('alert')).toContainText('Open Callstride on your phone');
});

test('an expired sign-in returns to the same page', async ({ dashboard, manager }) => {
  await openLink(dashboard, 'Reports');
  await expect(dashboard.getByRole('heading', { name: 'Productivity' })).toBeVisible();
  await dashboard.context().clearCookies();
  await dashboard.evaluate(() => dispatchEvent(new Event('visibilitychange')));

  await submitSignIn(dashboard, manager.member.email);

  await expect(dashboard.getByRole('heading', { name: 'Reports' })).toBeVisible();
});

test('the last manager deletes the account after typing the company name', async ({
  page,
  manager,
}) => {
  await page.goto('delete-account');
  await submitSignIn(page, manager.member.email);

  await pressButton(page, 'Delete account');
  await fillField(page, 'Type the company name to confirm', manager.organization.name);
  await pressButton(page, 'Delete account');

  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  await expect(manager.api.request('get', '/sync')).rejects.toThrow();
});
