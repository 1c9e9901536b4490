import { action, makeObservable, observableRef } from 'mobx';
import type { ApiClient, Credentials } from '../../services/sync/ApiClient';
import type { RecordRepository } from '../../storage/RecordRepository';
import type { ErasureStore } from './ErasureStore';
import type { SessionStore } from './SessionStore';
import { throwSignInError } from './SignInError';

/** A verified sign-in to an account that does not own the local data. */
export interface AccountSwitch {
  email: string;
  /** Equals `email` if that address's earlier account has been deleted. */
  previousEmail: string;
  credentials: Credentials;
}

/** The sign-in flow. A failed request rejects with a `SignInError`. */
export class SignInStore {
  accountSwitch: AccountSwitch | undefined = undefined;

  constructor(
    private readonly api: ApiClient,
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
    return this.api.requestCode(email).catch(throwSignInError);
  }

  /** After `accountSwitch`, nothing moves until `confirmAccountSwitch`. */
  async verifyCode(
    email: string,
    code: string,
  ): Promise<'signedIn' | 'accountSwitch'> {
    // A deletion that ran later could erase the data of the new session.
    await this.erasure.deletePendingAccount().catch(throwSignInError);
    const credentials = await this.api
      .verifyCode(email, code)
      .catch(throwSignInError);
    const { owner } = this.session;
    const hasLocalData = this.repository.headers.size > 0;
    if (owner && owner.accountId !== credentials.accountId && hasLocalData) {
      this.setAccountSwitch({ email, previousEmail: owner.email, credentials });
      return 'accountSwitch';
    }
    await this.session.startSession(credentials, email);
    return 'signedIn';
  }

  /** Copies the local data to the new account, or removes it from this device. */
  async confirmAccountSwitch(localData: 'copy' | 'remove'): Promise<void> {
    if (!this.accountSwitch) {
      throw new Error('confirmAccountSwitch requires a pending accountSwitch');
    }
    const { credentials, email } = this.accountSwitch;
    await this.session.signOut();
    if (localData === 'remove') {
      await this.repository.eraseAllRecords();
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

  private setAccountSwitch(accountSwitch: AccountSwitch | undefined): void {
    this.accountSwitch = accountSwitch;
  }
}
