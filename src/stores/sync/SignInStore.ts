import { action, makeObservable, observableRef } from 'mobx';
import type { AppServices } from '../../services/AppServices';
import type { Credentials } from '../../services/sync/ApiClient';
import type { RecordRepository } from '../../storage/RecordRepository';
import { CATALOG_PARTITION_ID } from '../../storage/storedRecord';
import { countAbsentPhotos } from './countAbsentPhotos';
import type { ErasureStore } from './ErasureStore';
import type { SessionStore } from './SessionStore';
import { throwSignInError } from './SignInError';

/** A verified sign-in to an account that does not own the local data. */
export interface AccountSwitch {
  email: string;
  /** Equals `email` if that address's earlier account has been deleted. */
  previousEmail: string;
  credentials: Credentials;
  /** Photos that a copy lacks, because their files are not on this device. */
  absentPhotoCount: number;
}

/** The sign-in flow. A failed request rejects with a `SignInError`. */
export class SignInStore {
  accountSwitch: AccountSwitch | undefined = undefined;

  constructor(
    private readonly services: AppServices,
    private readonly repository: RecordRepository,
    private readonly session: SessionStore,
    private readonly erasure: ErasureStore,
  ) {
    makeObservable<this, 'setAccountSwitch'>(this, {
      accountSwitch: observableRef,
      setAccountSwitch: action,
    });
  }

  requestCode(email: string): Promise<void> {
    return this.services.api.requestCode(email).catch(throwSignInError);
  }

  /** After `accountSwitch`, no record is synced until `confirmAccountSwitch`. */
  async verifyCode(
    email: string,
    code: string,
  ): Promise<'signedIn' | 'accountSwitch'> {
    // A deletion that ran later could erase the data of the new session.
    await this.erasure.deletePendingAccount().catch(throwSignInError);
    const hasUserContent = await this.hasUserContent();
    const credentials = await this.services.api
      .verifyCode(email, code)
      .catch(throwSignInError);
    const { owner } = this.session;
    if (owner && owner.accountId !== credentials.accountId) {
      if (hasUserContent) {
        this.setAccountSwitch({
          email,
          previousEmail: owner.email,
          credentials,
          absentPhotoCount: await countAbsentPhotos(
            this.repository,
            this.services.fileStore,
          ),
        });
        return 'accountSwitch';
      }
      // The previous owner's settings and tombstones must not reach this account.
      await this.repository.eraseAllRecords();
    }
    await this.session.startSession(credentials, email);
    return 'signedIn';
  }

  /** Copies the local data to the new account, or removes it from this device. */
  async confirmAccountSwitch(localData: 'copy' | 'remove'): Promise<void> {
    if (!this.accountSwitch) {
      throw new Error('confirmAccountSwitch requires a pending accountSwitch');
    }
    const { credentials, email, previousEmail } = this.accountSwitch;
    await this.session.signOut();
    if (localData === 'remove') {
      await this.repository.eraseAllRecords();
    } else if (email !== previousEmail) {
      // After an earlier copy, both accounts hold records with the same ids.
      await this.repository.removeTombstones();
    }
    await this.session.startSession(credentials, email);
    this.setAccountSwitch(undefined);
  }

  cancelAccountSwitch(): void {
    if (this.accountSwitch) {
      this.session.revokeToken(this.accountSwitch.credentials.token);
      this.setAccountSwitch(undefined);
    }
  }

  /** False if the device holds only settings and tombstones. */
  private async hasUserContent(): Promise<boolean> {
    const records = await this.repository.loadRecords(CATALOG_PARTITION_ID);
    const mayHaveQuarantine =
      (await this.repository.readDataLossId()) !== undefined;
    return (
      mayHaveQuarantine ||
      records.some(({ kind, deleted }) => !deleted && kind !== 'setting')
    );
  }

  private setAccountSwitch(accountSwitch: AccountSwitch | undefined): void {
    this.accountSwitch = accountSwitch;
  }
}
