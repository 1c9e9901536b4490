import { FAKE_START_TIME } from '../../../dev/fakes/createFakeServices';
import type { AccountBackup } from '../../../dev/fakes/sync/MemoryAccount';
import { MemoryServer } from '../../../dev/fakes/sync/MemoryServer';
import {
  createNetworkError,
  createServerError,
} from '../../../dev/fakes/sync/serverErrors';
import { DAY_MS, HOUR_MS } from '../../../src/domain/calendar';
import { UserFacingError } from '../../../src/domain/errors';
import type { RecordEnvelope } from '../../../src/services/sync/ApiClient';
import { convertToEnvelope } from '../../../src/sync/envelopes';
import {
  type Device,
  EMAIL,
  openSignedInDevice,
  restartDevice,
  signIn,
  waitForIdle,
} from '../../helpers/syncDevices';
import { saveRandomEdit } from './saveRandomEdit';
import type { SeededRandom } from './SeededRandom';

const DEVICE_COUNT = 3;
const FAULT_PROBABILITY = 0.04;
const DELAY_PROBABILITY = 0.08;
const FAULTS = [
  createNetworkError(),
  createServerError('rateLimited', 30_000),
  createServerError('internalError'),
  createServerError('databaseUnavailable'),
];

/** A save can be refused by a rule, or interrupted by a simulated crash. */
function ignoreExpectedError(error: Error) {
  if (
    !(error instanceof UserFacingError) &&
    !error.message.includes('remainingWriteCount')
  ) {
    throw error;
  }
}

/** Three complete apps and one server, under random edits and faults. */
export class Simulation {
  readonly server = new MemoryServer();
  readonly devices: Device[] = [];
  /** Every version that any device has saved. */
  readonly savedVersions: RecordEnvelope[] = [];
  private readonly backups: AccountBackup[] = [];
  /** Each function delivers one delayed request or response. */
  private readonly delayedMessages: (() => void)[] = [];
  private hasFaults = true;

  constructor(private readonly random: SeededRandom) {}

  get account() {
    return this.server.findAccount(EMAIL)!;
  }

  async openDevices() {
    // Small pages separate children from their projects.
    this.server.pageSize = 1 + this.random.getInteger(12);
    while (this.devices.length < DEVICE_COUNT) {
      this.devices.push(
        this.instrumentDevice(
          await openSignedInDevice({ server: this.server }),
        ),
      );
    }
    this.backups.push(this.account.createBackup());
  }

  async runStep() {
    const { random, account, backups } = this;
    const device = random.selectItem(this.devices)!;
    const { clock, connectivity, lifecycle, storage } = device.services;
    const runAction = random.selectWeightedItem<() => unknown>([
      [40, () => saveRandomEdit(device, random).catch(ignoreExpectedError)],
      [20, () => this.deliverDelayedMessage()],
      [10, () => clock.advanceTime(60_000)],
      // Whole hours make equal timestamps on different devices common.
      [
        4,
        () =>
          clock.setCurrentTime(
            FAKE_START_TIME + (random.getInteger(5) - 2) * HOUR_MS,
          ),
      ],
      [8, () => connectivity.setOnline(random.getBoolean(0.6))],
      [3, () => lifecycle.emitForeground()],
      [6, () => (storage.remainingWriteCount = random.getInteger(6))],
      [1, () => this.server.revokeAllTokens()],
      [12, () => this.renewSession(device).catch(ignoreExpectedError)],
      [2, () => backups.push(account.createBackup())],
      [2, () => account.restoreBackup(random.selectItem(backups)!)],
    ]);
    await runAction();
    await waitForIdle();
    await this.restartCrashedDevices();
  }

  /** Ends all faults, and reconnects every device once. */
  async recoverDevices() {
    this.hasFaults = false;
    for (const { services } of this.devices) {
      services.storage.remainingWriteCount = Infinity;
    }
    this.delayedMessages
      .splice(0)
      .forEach((deliverMessage) => deliverMessage());
    await waitForIdle();
    for (const device of this.devices) {
      device.services.connectivity.setOnline(true);
      device.services.clock.advanceTime(DAY_MS);
      await waitForIdle();
      await this.renewSession(device);
    }
  }

  private instrumentDevice(device: Device) {
    const transmitMessage = async (requestName: string) => {
      if (
        this.hasFaults &&
        !['requestCode', 'verifyCode'].includes(requestName)
      ) {
        await this.delayOrLoseMessage();
      }
    };
    device.services.api.beforeRequest = transmitMessage;
    device.services.api.beforeResponse = transmitMessage;
    device.stores.database.repository.subscribeToChanges(
      ({ origin, records }) => {
        if (origin === 'local') {
          this.savedVersions.push(...records.map(convertToEnvelope));
        }
      },
    );
    return device;
  }

  private async delayOrLoseMessage() {
    if (this.random.getBoolean(FAULT_PROBABILITY)) {
      throw this.random.selectItem(FAULTS);
    }
    if (this.random.getBoolean(DELAY_PROBABILITY)) {
      await new Promise<void>((resolve) => this.delayedMessages.push(resolve));
    }
  }

  private deliverDelayedMessage() {
    const index = this.random.getInteger(this.delayedMessages.length);
    const [deliverMessage] = this.delayedMessages.splice(index, 1);
    deliverMessage?.();
  }

  private async renewSession(device: Device) {
    if (device.stores.session.status === 'expired') {
      await signIn(device);
    }
  }

  /** A device crashes after the last write that its storage accepts. */
  private async restartCrashedDevices() {
    for (const [index, device] of this.devices.entries()) {
      if (device.services.storage.remainingWriteCount === 0) {
        this.devices[index] = await restartDevice(device, (restarted) =>
          this.instrumentDevice(restarted),
        );
      }
    }
  }
}
