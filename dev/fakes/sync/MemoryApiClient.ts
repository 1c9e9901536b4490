import type {
  ApiClient,
  ChangeHintSubscriber,
  Credentials,
  Forecast,
  PullResponse,
  RecordEnvelope,
  RejectedRecord,
  UploadFile,
} from '../../../src/services/sync/ApiClient';
import type { ApiError } from '../../../src/services/sync/ApiError';
import type { MemoryFileStore } from '../files/MemoryFileStore';
import type { FakeConnectivity } from './FakeConnectivity';
import type { MemoryServer } from './MemoryServer';
import { createNetworkError } from './serverErrors';

export type RequestName = Exclude<keyof ApiClient, 'subscribeToChangeHints'>;

/** Can delay a request or its response, or lose it by rejecting. */
type RequestHook = (name: RequestName) => Promise<void>;

/** One device's connection to a `MemoryServer`. */
export class MemoryApiClient implements ApiClient {
  /** Every attempted request, oldest first. */
  readonly requestNames: RequestName[] = [];
  /** Requests with these names fail without reaching the server. */
  errors: Partial<Record<RequestName, ApiError>> = {};
  beforeRequest?: RequestHook;
  beforeResponse?: RequestHook;

  constructor(
    private readonly server: MemoryServer,
    private readonly connectivity: FakeConnectivity,
    private readonly fileStore: MemoryFileStore,
  ) {}

  countRequests(name: RequestName): number {
    return this.requestNames.filter((requestName) => requestName === name)
      .length;
  }

  requestCode(email: string): Promise<void> {
    return this.sendRequest('requestCode', () =>
      this.server.requestCode(email),
    );
  }

  verifyCode(email: string, code: string): Promise<Credentials> {
    return this.sendRequest('verifyCode', () =>
      this.server.verifyCode(email, code),
    );
  }

  deleteSession(token: string): Promise<void> {
    return this.sendRequest('deleteSession', () =>
      this.server.deleteSession(token),
    );
  }

  deleteAccount(token: string): Promise<void> {
    return this.sendRequest('deleteAccount', () =>
      this.server.deleteAccount(token),
    );
  }

  pushRecords(
    token: string,
    records: RecordEnvelope[],
  ): Promise<RejectedRecord[]> {
    return this.sendRequest('pushRecords', () =>
      this.server.pushRecords(token, records),
    );
  }

  pullRecords(token: string, since?: string): Promise<PullResponse> {
    return this.sendRequest('pullRecords', () =>
      this.server.pullRecords(token, since),
    );
  }

  async uploadPhoto(
    token: string,
    photoId: string,
    file: UploadFile,
  ): Promise<string> {
    const bytes = await this.fileStore.readBytes(file.path);
    return this.sendRequest('uploadPhoto', () =>
      this.server.storePhoto(token, photoId, bytes),
    );
  }

  async downloadPhoto(
    token: string,
    photoId: string,
    path: string,
  ): Promise<void> {
    const bytes = await this.sendRequest('downloadPhoto', () =>
      this.server.getPhoto(token, photoId),
    );
    await this.fileStore.writeBytes(path, bytes);
  }

  fetchForecast(): Promise<Forecast> {
    return this.sendRequest('fetchForecast', () => this.server.forecast);
  }

  readonly subscribeToChangeHints: ChangeHintSubscriber = (
    token,
    onChangeHint,
  ) =>
    this.server.subscribeToChanges(token, () => {
      if (this.connectivity.isOnline) {
        onChangeHint();
      }
    });

  private async sendRequest<Body>(
    name: RequestName,
    handleRequest: () => Body,
  ): Promise<Body> {
    this.requestNames.push(name);
    await this.beforeRequest?.(name);
    const error = this.connectivity.isOnline
      ? this.errors[name]
      : createNetworkError();
    if (error) {
      throw error;
    }
    const response = handleRequest();
    await this.beforeResponse?.(name);
    return response;
  }
}
