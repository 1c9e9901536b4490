import type { components } from '../../types/api.generated';

export type ApiSchemas = components['schemas'];
export type Credentials = ApiSchemas['VerifyResponse'];
export type Forecast = ApiSchemas['Forecast'];
export type PullResponse = ApiSchemas['PullResponse'];
export type RecordEnvelope = ApiSchemas['RecordEnvelope'];
export type RejectedRecord = ApiSchemas['RejectedRecord'];

export interface UploadFile {
  path: string;
  mimeType: string;
}

/**
 * Calls `onChangeHint` whenever a pull is due: on each connection, on each
 * change to the account, and when `token` is refused. Returns an unsubscriber.
 */
export type ChangeHintSubscriber = (
  token: string,
  onChangeHint: () => void,
) => () => void;

/** The server's routes. A failed request rejects with an `ApiError`. */
export interface ApiClient {
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<Credentials>;
  deleteSession(token: string): Promise<void>;
  deleteAccount(token: string): Promise<void>;
  /** Every record that is not returned has been merged and committed. */
  pushRecords(
    token: string,
    records: RecordEnvelope[],
  ): Promise<RejectedRecord[]>;
  pullRecords(token: string, since?: string): Promise<PullResponse>;
  /** Returns the photo's `cloudRef`. */
  uploadPhoto(
    token: string,
    photoId: string,
    file: UploadFile,
  ): Promise<string>;
  /** A failed download may leave a partial file at `path`. */
  downloadPhoto(token: string, photoId: string, path: string): Promise<void>;
  /** The caller rounds `lat` and `lon`. */
  fetchForecast(lat: number, lon: number): Promise<Forecast>;
  subscribeToChangeHints: ChangeHintSubscriber;
}
