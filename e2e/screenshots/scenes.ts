import type { ProfileName } from './phones';
import {
  chooseCsvFile,
  chooseFirstOption,
  endCall,
  failReportRequests,
  moveToBackground,
  openCompletedCampaign,
  openDefaultContact,
  pressFirst,
  rejectPushedOps,
  scrollToEnd,
  searchFor,
  type Step,
  submitImport,
  typeText,
} from './steps';
import { createUniqueEmail } from '../../dev/accounts';
import { listMemberRoutes } from '../support/routes';

interface Scene {
  name: string;
  route: string;
  steps: Step[];
  /** Undo the state that would outlast the navigation to the next scene. */
  cleanupSteps: Step[];
}

function createScene(route: string, state = '', steps: Step[] = [], cleanupSteps: Step[] = []) {
  const words = `${route === '/' ? 'home' : route} ${state}`.match(/\w+/g);
  return { name: words.join('-'), route, steps, cleanupSteps };
}

function createScenes(routes: string[], state?: string, steps?: Step[]) {
  return routes.map((route) => createScene(route, state, steps));
}

const CALL_STEPS = ['contacts.call', endCall];
const TEMPLATE_STEPS = [openDefaultContact, 'tabs.more', 'contacts.sendTemplate'];
const LONG_ROUTES = [
  '/',
  '/campaigns/new',
  '/contacts/new',
  '/finance',
  '/invoices/[id]',
  '/invoices/[id]/edit',
  '/lists/[id]/edit',
  '/reports',
  '/settings',
  '/team/assign',
  '/templates/[id]',
];
const FIRST_USE_ROUTES = [
  '/',
  '/billing',
  '/bulk-send',
  '/bulk-send/history',
  '/campaigns',
  '/campaigns/new',
  '/check-ins',
  '/contacts',
  '/dnc',
  '/finance',
  '/invoices',
  '/items',
  '/lists',
  '/map',
  '/reports',
  '/settings/card-payments',
  '/tasks',
  '/team',
  '/team/assign',
];
const OFFLINE_ROUTES = [
  '/',
  '/billing',
  '/finance',
  '/reports',
  '/settings/card-payments',
  '/settings/salesforce',
  '/settings/sync',
  '/team',
];

const MANAGER_SCENES = [
  ...createScenes(listMemberRoutes().filter((route) => route !== '/+not-found')),
  ...createScenes(LONG_ROUTES, 'end', [scrollToEnd]),
  ...createScenes(
    ['details', 'tasks', 'media', 'invoices'].map((tab) => `/contacts/[id]?tab=${tab}`),
  ),
  ...createScenes(['/contacts', '/search', '/invoices'], 'no results', [searchFor('zzz')]),
  createScene('/search', 'results', [searchFor('al')]),
  createScene('/contacts', 'menu', [searchFor(''), 'contacts.menu']),
  createScene('/contacts', 'export', ['contacts.menu', 'csvExport.title']),
  createScene('/contacts', 'selection', [
    'contacts.menu',
    'selection.start',
    pressFirst('checkbox'),
  ]),
  createScene('/contacts', 'selection tags', [
    'contacts.menu',
    'selection.start',
    pressFirst('checkbox'),
    'selectionActions.tag',
  ]),
  createScene('/contacts', 'list filter', ['contacts.chooseList']),
  createScene('/contacts/new', 'invalid', ['contacts.save']),
  createScene('/contacts/[id]', 'note', ['contacts.note']),
  createScene('/contacts/[id]', 'stage', ['contactFields.stage']),
  createScene('/contacts/[id]', 'menu', ['tabs.more']),
  createScene('/contacts/[id]', 'template', ['tabs.more', 'contacts.sendTemplate']),
  createScene('/contacts/[id]', 'attach', ['tabs.more', 'contacts.attachMedia']),
  createScene('/contacts/[id]', 'assign', ['tabs.more', 'contacts.assign']),
  createScene('/contacts/[id]', 'delete', ['tabs.more', 'common.delete']),
  createScene('/contacts/import', 'review', [chooseCsvFile]),
  createScene('/contacts/import', 'destination', [chooseCsvFile, 'csvImport.continue']),
  createScene('/campaigns/[id]/dial', 'outcome', CALL_STEPS, ['dialer.notPlaced']),
  createScene(
    '/campaigns/[id]/dial',
    'callback',
    [...CALL_STEPS, 'outcomes.callback'],
    ['dialer.backToOutcomes', 'dialer.notPlaced'],
  ),
  createScene('/campaigns', 'summary', [openCompletedCampaign]),
  createScene('/contacts/[id]', 'voice note', [
    'tabs.more',
    'contacts.attachMedia',
    'mediaSources.voice',
  ]),
  createScene('/bulk-send', 'preview', [
    'entities.contactList',
    chooseFirstOption,
    'entities.template',
    chooseFirstOption,
    scrollToEnd,
  ]),
  createScene('/reports', 'table', ['reports.showTable', scrollToEnd]),
  createScene('/dnc', 'add', ['dnc.add']),
  createScene('/dnc/import', 'review', [chooseCsvFile]),
  createScene('/invoices/[id]', 'payment', ['payments.record']),
  createScene('/invoices/[id]', 'send', ['invoices.send']),
  createScene('/invoices/new', 'items', ['invoices.addItem']),
  createScene('/lists/[id]', 'menu', ['lists.options']),
  createScene('/reports', 'rep filter', ['reports.chooseRep']),
  createScene('/reports', 'custom period', ['periods.custom']),
  createScene('/settings', 'language', ['settings.language']),
  createScene('/settings', 'name', ['settings.editName']),
  createScene('/tasks', 'done', ['taskTabs.done']),
  createScene('/tasks/new', 'contact', ['contacts.choose']),
  createScene('/team', 'invite', ['team.invite']),
  createScene('/team/[id]', 'manage', ['team.access']),
  createScene('/team/[id]', 'promote', ['team.access', 'team.promote']),
  createScene('/team/[id]', 'remove', ['team.access', 'team.remove']),
  createScene('/dnc', 'remove', ['dnc.remove']),
  createScene('/invoices/[id]', 'reverse', ['payments.reverse']),
  createScene('/items/[id]', 'delete', ['items.delete']),
  createScene('/lists/[id]', 'delete', ['lists.options', 'lists.delete']),
  createScene('/tasks/[id]', 'delete', ['tasks.delete']),
];

export const SCENES_BY_PROFILE: Record<ProfileName, Scene[]> = {
  manager: MANAGER_SCENES,
  rep: [
    ...createScenes(['/', '/billing', '/more', '/settings']),
    createScene('/reports', 'error', [failReportRequests, 'periods.month']),
    createScene('/campaigns/[id]/dial', 'countdown', [
      ...CALL_STEPS,
      moveToBackground,
      'outcomes.no_answer',
    ]),
  ],
  offline: createScenes(OFFLINE_ROUTES),
  denied: createScenes(['/address-book', '/check-in', '/map', '/tasks']),
  'first-use': [
    ...createScenes(FIRST_USE_ROUTES),
    createScene('/contacts/import', 'result', [chooseCsvFile, 'csvImport.continue', submitImport]),
  ],
  // The first scene causes the failure that the others show.
  'failed-sync': [
    createScene('/settings', 'banner', [
      rejectPushedOps,
      'settings.editName',
      typeText('onboarding.yourName', 'Dana Whitfield-Ruiz'),
      'common.save',
    ]),
    createScene('/settings/sync'),
    createScene('/settings/sync', 'discard', ['common.discard']),
    createScene('/settings', 'sign out', ['settings.signOut']),
  ],
  'read-only': createScenes(['/', '/billing', '/contacts/new']),
  'long-picker': [
    createScene('/contacts', 'lists', ['contacts.chooseList']),
    createScene('/contacts', 'lists end', ['contacts.chooseList', scrollToEnd]),
    createScene('/contacts', 'templates', TEMPLATE_STEPS),
    createScene('/contacts', 'template results', [...TEMPLATE_STEPS, searchFor('offer 3')]),
    createScene('/contacts', 'add to list', [
      'contacts.menu',
      'selection.start',
      pressFirst('checkbox'),
      'selectionActions.list',
    ]),
  ],
  prospecting: [
    createScene('/campaigns/[id]/dial', 'calling hours', ['contacts.call'], ['callingHours.wait']),
    createScene('/campaigns/[id]/dial', 'stage', ['dialer.logCall', 'outcomes.connected']),
  ],
  salesforce: [
    createScene('/settings/salesforce'),
    createScene('/settings/salesforce', 'disconnect', ['salesforce.disconnect']),
  ],
  onboarding: [createScene('/')],
  'signed-out': [
    createScene('/sign-in'),
    createScene('/sign-in', 'code', [
      typeText('auth.workEmail', createUniqueEmail()),
      'auth.sendCode',
      typeText('auth.code', '123'),
    ]),
  ],
};
