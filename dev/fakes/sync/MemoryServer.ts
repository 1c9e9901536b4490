import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import type {
  Credentials,
  Forecast,
  PullResponse,
  RecordEnvelope,
  RejectedRecord,
} from '../../../src/services/sync/ApiClient';
import { MemoryAccount } from './MemoryAccount';
import { createServerError } from './serverErrors';

const MAX_ATTEMPTS_PER_CODE = 5;
const emailSchema = z.string().trim().toLowerCase().pipe(z.email());

function normalizeEmail(email: string): string {
  const { data } = emailSchema.safeParse(email);
  if (!data) {
    throw createServerError('invalidRequest');
  }
  return data;
}

/**
 * An in-memory server that several fake devices can share. It has no clock,
 * so nothing expires or is rate-limited. test/contract/ checks the rest.
 */
export class MemoryServer {
  forecast: Forecast = {
    rainNext24hMm: 15,
    maxTempNext24hC: 18,
    minTempNext24hC: 9,
  };
  /** If true, photos and all records other than tombstones are refused. */
  isStorageFull = false;
  pageSize = 1000;
  private readonly accountsByEmail = new Map<string, MemoryAccount>();
  private readonly codesByEmail = new Map<
    string,
    { code: string; remainingAttemptCount: number }
  >();
  private readonly emailsByToken = new Map<string, string>();
  private readonly subscriptions = new Set<{
    email?: string;
    listener: () => void;
  }>();

  /** The code in the latest mail to `email`. */
  getLatestCode(email: string): string {
    const code = this.codesByEmail.get(normalizeEmail(email))?.code;
    if (!code) {
      throw new Error(`No code has been sent to ${email}`);
    }
    return code;
  }

  findAccount(email: string): MemoryAccount | undefined {
    return this.accountsByEmail.get(email);
  }

  revokeAllTokens(): void {
    this.emailsByToken.clear();
  }

  requestCode(email: string): void {
    this.codesByEmail.set(normalizeEmail(email), {
      code: String(Math.floor(Math.random() * 1_000_000)).padStart(6, '0'),
      remainingAttemptCount: MAX_ATTEMPTS_PER_CODE,
    });
  }

  verifyCode(enteredEmail: string, code: string): Credentials {
    const email = normalizeEmail(enteredEmail);
    const sentCode = this.codesByEmail.get(email);
    if (!sentCode?.remainingAttemptCount) {
      throw createServerError('expiredCode');
    }
    if (code !== sentCode.code) {
      sentCode.remainingAttemptCount -= 1;
      throw createServerError('wrongCode');
    }
    sentCode.remainingAttemptCount = 0;
    const account = this.findAccount(email) ?? new MemoryAccount();
    const token = createUuid();
    this.accountsByEmail.set(email, account);
    this.emailsByToken.set(token, email);
    return { token, accountId: account.id };
  }

  deleteSession(token: string): void {
    this.authenticateToken(token);
    this.emailsByToken.delete(token);
  }

  deleteAccount(token: string): void {
    const { email } = this.authenticateToken(token);
    this.accountsByEmail.delete(email);
    for (const [sessionToken, sessionEmail] of this.emailsByToken) {
      if (sessionEmail === email) {
        this.emailsByToken.delete(sessionToken);
      }
    }
    this.publishChange(email);
  }

  pushRecords(token: string, records: RecordEnvelope[]): RejectedRecord[] {
    const { account, email } = this.authenticateToken(token);
    const rejected = account.pushRecords(records, this.isStorageFull);
    if (rejected.length < records.length) {
      this.publishChange(email);
    }
    return rejected;
  }

  pullRecords(token: string, since?: string): PullResponse {
    return this.authenticateToken(token).account.pullRecords(
      since,
      this.pageSize,
    );
  }

  storePhoto(token: string, photoId: string, bytes: Uint8Array): string {
    const { account, email } = this.authenticateToken(token);
    if (this.isStorageFull && !account.media.has(photoId)) {
      throw createServerError('storageFull');
    }
    const cloudRef = account.storePhoto(photoId, bytes);
    this.publishChange(email);
    return cloudRef;
  }

  getPhoto(token: string, photoId: string): Uint8Array {
    return this.authenticateToken(token).account.getPhoto(photoId);
  }

  /** Returns an unsubscriber. */
  subscribeToChanges(token: string, listener: () => void): () => void {
    const subscription = { email: this.emailsByToken.get(token), listener };
    this.subscriptions.add(subscription);
    // Corresponds to the socket's `ready` event, or to its refusal of `token`.
    listener();
    return () => this.subscriptions.delete(subscription);
  }

  private publishChange(email: string): void {
    for (const subscription of Array.from(this.subscriptions)) {
      if (subscription.email === email) {
        subscription.listener();
      }
    }
  }

  private authenticateToken(token: string): {
    account: MemoryAccount;
    email: string;
  } {
    const email = this.emailsByToken.get(token) ?? '';
    const account = this.findAccount(email);
    if (!account) {
      throw createServerError('unauthorized');
    }
    return { account, email };
  }
}
