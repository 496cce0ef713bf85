import { faker } from '@faker-js/faker/locale/en';
import { AxiosError, getAdapter, type InternalAxiosRequestConfig } from 'axios';
import { millisecondsInDay } from 'date-fns/constants';
import { randomUUID } from 'node:crypto';

import { type SyncOp, syncState } from '@/db/schema';
import type { OpBody } from '@/domain/apiTypes';
import { getErrorCode } from '@/domain/errors';
import { requireSuccessfulSync } from '@/services/session';
import { discardFailedAction, retryFailedAction } from '@/services/sync/failedOps';
import { listOps } from '@/services/sync/queue';

import { SimulatedPhone } from './SimulatedPhone';
import { addContact, addInvoice, reassignContact, USER_ACTIONS } from './userActions';
import { createManagerAccount, createRepAccount } from '../../dev/accounts';
import { PORT_BASE } from '../support/environment';

const STEP_COUNT = 36;
const PAGE_SIZES = [3, 10, 2000, 2000];
// Injected faults, and refusals that the app explains to its user.
const EXPECTED_ERROR_CODES = [
  'call_pending',
  'dnc_entry_locked',
  'do_not_call',
  'download_incomplete',
  'invoice_frozen',
  'invoice_has_payments',
  'network',
  'payment_already_reversed',
  'record_not_found',
  'reversal_pending',
];

const sendHttpRequest = getAdapter('http');

/** A manager and two reps who work at random against the real server. */
export class Simulation {
  /** The manager's phone is first. */
  readonly phones: SimulatedPhone[] = [];
  /** Every op that was queued and not discarded, by id. */
  readonly queuedOps = new Map<string, SyncOp>();
  /** The ops that the server executed, in order, including those whose response was lost. */
  readonly executedOps: (OpBody & { code: string })[] = [];
  private areFaultsEnabled = false;
  private isInterleavingEnabled = true;

  static async create(seed: number) {
    faker.seed(seed);
    const simulation = new Simulation();
    const manager = await createManagerAccount(PORT_BASE);
    const reps = ['Sam', 'Priya'].map((name) => createRepAccount(PORT_BASE, manager, name));
    const createId = createIdGenerator();
    for (const account of [manager, ...(await Promise.all(reps))]) {
      const phone = new SimulatedPhone(
        account,
        (config) => simulation.sendRequest(config),
        createId,
      );
      await phone.signIn();
      simulation.phones.push(phone);
      simulation.skewClock(phone);
      for (const service of [addContact, addInvoice]) await simulation.runService(phone, service);
    }
    for (const phone of simulation.phones.toReversed())
      await phone.runService(requireSuccessfulSync);
    return simulation;
  }

  async runRandomSteps() {
    this.areFaultsEnabled = true;
    for (let index = 0; index < STEP_COUNT; index += 1) {
      const runStep = faker.helpers.weightedArrayElement([
        { weight: 70, value: (phone) => this.runUserAction(phone) },
        { weight: 11, value: (phone) => this.runService(phone, requireSuccessfulSync) },
        { weight: 5, value: () => this.runService(this.phones[0], reassignContact) },
        { weight: 5, value: (phone) => this.resolveFailedAction(phone) },
        { weight: 3, value: (phone) => this.crashApp(phone) },
        { weight: 5, value: (phone) => this.skewClock(phone) },
        // A migration has this effect.
        { weight: 1, value: (phone) => phone.db.update(syncState).set({ cursor: '' }) },
      ]);
      await runStep(faker.helpers.arrayElement(this.phones));
    }
  }

  async syncUntilIdle() {
    this.areFaultsEnabled = false;
    // The last phone of the first round has already pulled every push.
    for (const phone of [...this.phones, ...this.phones.slice(0, -1)]) {
      await phone.runService(requireSuccessfulSync);
    }
  }

  private async runService(phone: SimulatedPhone, service) {
    try {
      await phone.runService(service);
    } catch (error) {
      const hasCrashed = phone.remainingStatementCount < 0;
      if (!hasCrashed && !EXPECTED_ERROR_CODES.includes(getErrorCode(error))) throw error;
    }
    if (Number.isFinite(phone.remainingStatementCount)) await phone.restartApp();
    for (const op of await listOps(phone.db)) this.queuedOps.set(op.id, op);
  }

  private runUserAction(phone: SimulatedPhone) {
    return this.runService(phone, faker.helpers.weightedArrayElement(USER_ACTIONS));
  }

  private skewClock(phone: SimulatedPhone) {
    phone.clockSkewMs = faker.helpers.arrayElement([-millisecondsInDay, 0, millisecondsInDay]);
  }

  private async crashApp(phone: SimulatedPhone) {
    this.isInterleavingEnabled = false;
    const isDuringSync = faker.datatype.boolean(0.7);
    phone.remainingStatementCount = faker.number.int(isDuringSync ? 30 : 10);
    await (isDuringSync
      ? this.runService(phone, requireSuccessfulSync)
      : this.runUserAction(phone));
    this.isInterleavingEnabled = true;
  }

  private async resolveFailedAction(phone: SimulatedPhone) {
    const [failedOp] = faker.helpers.shuffle(await listOps(phone.db, 'failed'));
    if (!failedOp) return;
    const resolveAction = faker.helpers.arrayElement([retryFailedAction, discardFailedAction]);
    // runService registers the ops that remain.
    for (const op of await listOps(phone.db)) this.queuedOps.delete(op.id);
    await this.runService(phone, (session) => resolveAction(session, failedOp.actionId));
  }

  private async sendRequest(config: InternalAxiosRequestConfig) {
    if (!this.areFaultsEnabled) return this.forwardRequest(config);
    const timeoutError = new AxiosError('The simulation dropped a packet', 'ECONNABORTED', config);
    if (faker.datatype.boolean(0.05)) throw timeoutError;
    if (config.url === '/sync') config.params.limit = faker.helpers.arrayElement(PAGE_SIZES);
    const isInterleaved = this.isInterleavingEnabled && faker.datatype.boolean(0.3);
    const isResponseLost = faker.datatype.boolean(config.method === 'post' ? 0.25 : 0.1);
    const response = await this.forwardRequest(config);
    if (isInterleaved) await this.interleaveStep();
    if (isResponseLost) throw timeoutError;
    return response;
  }

  /** Runs a step while a response is in transit. */
  private async interleaveStep() {
    this.isInterleavingEnabled = false;
    const phone = faker.helpers.arrayElement(this.phones);
    const idlePhone = faker.helpers.arrayElement(
      this.phones.filter(({ syncStatus }) => !syncStatus.isSyncing),
    );
    await faker.helpers.weightedArrayElement([
      { weight: 4, value: () => this.runUserAction(phone) },
      { weight: 1, value: () => this.runService(idlePhone, requireSuccessfulSync) },
      { weight: 1, value: () => this.runService(this.phones[0], reassignContact) },
    ])();
    this.isInterleavingEnabled = true;
  }

  private async forwardRequest(config: InternalAxiosRequestConfig) {
    const response = await sendHttpRequest(config);
    if (config.url === '/sync/ops') {
      const { ops } = JSON.parse(config.data);
      for (const [index, { code }] of JSON.parse(response.data).results.entries()) {
        if (['applied', 'superseded'].includes(code))
          this.executedOps.push({ ...ops[index], code });
      }
    }
    return response;
  }
}

/** The ids differ between runs of a seed, but sort in the same order. */
function createIdGenerator() {
  const prefix = randomUUID().slice(0, -6);
  let idCount = 0;
  return () => prefix + String((idCount += 1)).padStart(6, '0');
}
