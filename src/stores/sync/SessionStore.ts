import { action, makeObservable, observableRef, when } from 'mobx';
import { z } from 'zod';
import type { Credentials } from '../../services/sync/ApiClient';
import type { SyncServices } from '../../services/sync/SyncServices';
import { DeviceValue } from '../../storage/DeviceValue';
import { ERASURE_MARKER } from '../../storage/erasureMarker';
import { SerialQueue } from '../../utils/async/SerialQueue';
import type { DatabaseStore } from '../DatabaseStore';

const ownerSchema = z.object({ accountId: z.string(), email: z.string() });

/** The account that this device's records belong to. */
export type DataOwner = z.infer<typeof ownerSchema>;

const storedSessionSchema = z.object({
  owner: ownerSchema.optional(),
  isSignedIn: z.boolean().optional(),
  /** An account that has yet to be deleted from the server. */
  deletedAccountId: z.string().optional(),
});

type StoredSession = z.infer<typeof storedSessionSchema>;

/** `expired`: sync is paused until the user enters a new code. */
export type SessionStatus = 'loading' | 'signedOut' | 'signedIn' | 'expired';

/** Holds the token and the owner of the local data, across launches. */
export class SessionStore {
  private state: (StoredSession & { credentials?: Credentials }) | undefined =
    undefined;
  private readonly storedSession: DeviceValue<StoredSession>;
  private readonly queue = new SerialQueue();

  constructor(
    private readonly services: SyncServices,
    database: DatabaseStore,
  ) {
    this.storedSession = new DeviceValue(
      database.storage,
      'session',
      storedSessionSchema,
    );
    makeObservable<this, 'state' | 'setState'>(this, {
      state: observableRef,
      setState: action,
    });
    when(
      () => database.isOpen,
      () => void this.queue.runTask(() => this.loadSession()),
    );
  }

  get status(): SessionStatus {
    if (!this.state) {
      return 'loading';
    }
    if (!this.state.isSignedIn) {
      return 'signedOut';
    }
    return this.credentials ? 'signedIn' : 'expired';
  }

  /** Remains after a sign-out. Absent if the data has never been synced. */
  get owner(): DataOwner | undefined {
    return this.state?.owner;
  }

  /** Present only while `status` is `signedIn`. */
  get credentials(): Credentials | undefined {
    return this.state?.isSignedIn ? this.state.credentials : undefined;
  }

  /** The token of an account that has yet to be deleted from the server. */
  get accountDeletionToken(): string | undefined {
    return this.state?.deletedAccountId && this.state.credentials?.token;
  }

  /** Makes the account the owner of the local data, which starts sync. */
  startSession(credentials: Credentials, email: string): Promise<void> {
    return this.queue.runTask(async () => {
      const owner = { accountId: credentials.accountId, email };
      await this.services.tokenStore.writeCredentials(credentials);
      await this.saveSession({ owner, isSignedIn: true }, credentials);
    });
  }

  /** Call after a 401. The next launch presents the token once more. */
  expireSession(): void {
    this.setState({ owner: this.owner, isSignedIn: true });
  }

  /** Keeps the local data and its pending changes. Works offline. */
  signOut(): Promise<void> {
    return this.queue.runTask(async () => {
      const token = this.credentials?.token;
      await this.saveSession({ owner: this.owner });
      if (token) {
        this.revokeToken(token);
      }
      await this.services.tokenStore.removeCredentials();
    });
  }

  /** Best effort: a token that no device holds any more grants no access. */
  revokeToken(token: string): void {
    this.services.api.deleteSession(token).catch(() => undefined);
  }

  /**
   * Stops sync and removes the owner. Any token becomes the deletion token. The
   * same write stores `ERASURE_MARKER`, so that no record outlives its owner.
   */
  startAccountDeletion(): Promise<void> {
    return this.queue.runTask(async () => {
      const credentials = this.state?.credentials;
      const session = { deletedAccountId: credentials?.accountId };
      await this.storedSession.writeValue(session, [ERASURE_MARKER]);
      this.setState(session, credentials);
      if (!credentials) {
        // After a failure, the next launch removes an expired token.
        await this.services.tokenStore
          .removeCredentials()
          .catch(() => undefined);
      }
    });
  }

  finishAccountDeletion(): Promise<void> {
    return this.queue.runTask(async () => {
      if (this.accountDeletionToken) {
        await this.removeSession();
      }
    });
  }

  private async loadSession(): Promise<void> {
    const { tokenStore } = this.services;
    let session: StoredSession = {};
    let credentials: Credentials | undefined;
    try {
      session = (await this.storedSession.readValue()) ?? {};
      if (session.isSignedIn || session.deletedAccountId) {
        credentials = await tokenStore.readCredentials();
      } else {
        // The iOS keychain keeps the token of an uninstalled app.
        await tokenStore.removeCredentials();
      }
    } catch {
      // The app continues without a token, and a new sign-in replaces it.
    }
    // An interrupted account switch leaves the token of the other account.
    const accountId = session.deletedAccountId ?? session.owner?.accountId;
    this.setState(
      session,
      credentials?.accountId === accountId ? credentials : undefined,
    );
  }

  private async saveSession(
    session: StoredSession,
    credentials?: Credentials,
  ): Promise<void> {
    await this.storedSession.writeValue(session);
    this.setState(session, credentials);
  }

  private async removeSession(): Promise<void> {
    await this.storedSession.removeValue();
    this.setState({});
    await this.services.tokenStore.removeCredentials();
  }

  private setState(session: StoredSession, credentials?: Credentials): void {
    this.state = { ...session, credentials };
  }
}
