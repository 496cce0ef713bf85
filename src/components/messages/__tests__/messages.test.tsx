import { screen, waitFor } from '@testing-library/react-native';

import { buildBulkFixture, buildTemplate } from '@dev/testing/messages';
import { buildContact } from '@dev/testing/records';
import {
  advanceTime,
  fillField,
  killApp,
  launchApp,
  pressControl,
  renderApp,
} from '@dev/testing/renderApp';

const ana = buildContact({ firstName: 'Ana', phones: ['+15125550101'], email: 'ana@a.example' });
const ben = buildContact({ firstName: 'Ben', phones: ['+15125550102'] });

async function startBulkText() {
  const { records, selection } = buildBulkFixture([ana, ben]);
  const composeText = jest.fn(() => new Promise(() => undefined));
  const device = await renderApp(`/bulk-send?listId=${selection.listId}`, {
    records,
    gateways: { sms: { isAvailable: async () => true, composeText } },
  });
  await pressControl('Template: Choose');
  await pressControl('Intro', 'radio');
  await pressControl('Send 2 texts');
  await pressControl('Start sending');
  await screen.findByText(/Next text in/);
  return { device, getBodies: () => composeText.mock.calls.map(([draft]) => draft.body) };
}

test('a chip inserts a merge field into the saved template', async () => {
  const { api } = await renderApp('/templates');
  await pressControl('New template');

  await fillField('Template name', 'Intro');
  await fillField('Message', 'Hi ');
  await pressControl('+ First name');
  await pressControl('Save template');

  await waitFor(() =>
    expect(api.getRecords('template')).toMatchObject([{ body: 'Hi {{firstName}}' }]),
  );
});

test('the editor flags an unknown merge field', async () => {
  await renderApp('/templates/new');

  await fillField('Message', 'Hi {{frstName}}');

  expect(await screen.findByText(/\{\{frstName\}\} isn't a merge field/)).toBeOnTheScreen();
});

test("a rep's edit of a teammate's template is saved as a new one", async () => {
  const template = buildTemplate({ body: 'Original', createdBy: 'another-member' });
  const { api } = await renderApp(`/templates/${template.id}`, {
    member: { role: 'rep' },
    records: { template: [template] },
  });

  await fillField('Message', 'Edited');
  await pressControl('Save as new template');

  await waitFor(() =>
    expect(api.getRecords('template')).toMatchObject([{ body: 'Original' }, { body: 'Edited' }]),
  );
});

test('the template picker searches a long list by name', async () => {
  const template = Array.from({ length: 13 }, (_, index) =>
    buildTemplate({ name: `Offer ${index}` }),
  );
  await renderApp(`/contacts/${ana.id}/text`, { records: { contact: [ana], template } });
  await pressControl('Use a template');

  await fillField('Search', 'offer 12');

  expect(screen.getAllByText(/^Offer/)).toEqual([screen.getByText('Offer 12')]);
});

test('an email composed from a template reaches the server merged', async () => {
  const template = buildTemplate({ channel: 'email', subject: 'For {{firstName}}' });
  const { api } = await renderApp(`/contacts/${ana.id}/email`, {
    records: { contact: [ana], template: [template] },
  });

  await pressControl('Use a template');
  await pressControl(/Intro/);
  await screen.findByDisplayValue('Hi Ana');
  await pressControl('Send email');

  await waitFor(() =>
    expect(api.getRecords('emailMessage')).toMatchObject([
      { recipient: 'ana@a.example', subject: 'For Ana' },
    ]),
  );
});

test('a Do-Not-Call contact has no text composer', async () => {
  await renderApp(`/contacts/${ana.id}/text`, { records: { contact: [{ ...ana, dnc: true }] } });

  expect(await screen.findByText('On Do-Not-Call list')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send text' })).toBeNull();
});

test('opening the text screen of a Do-Not-Call contact logs a blocked text', async () => {
  const { api } = await renderApp(`/contacts/${ana.id}/text`, {
    records: { contact: [{ ...ana, dnc: true }] },
  });

  await waitFor(() =>
    expect(api.getRecords('activity')).toMatchObject([{ type: 'sms', meta: { blocked: true } }]),
  );
});

test('Pause stops the countdown', async () => {
  const { getBodies } = await startBulkText();

  await pressControl('Pause');
  await advanceTime(5000);

  expect(getBodies()).toEqual([]);
});

test('a bulk text killed in the composer resumes with the next recipient', async () => {
  const { device, getBodies } = await startBulkText();
  await advanceTime(4000);
  killApp();

  await launchApp(device, '/bulk-send');
  await pressControl(/Paused/);
  await pressControl('Resume');

  await waitFor(() => expect(getBodies()).toEqual(['Hi Ana', 'Hi Ben']));
});
