import axios, { type AxiosRequestConfig, isAxiosError } from 'axios';
import type { Clock } from '../../services/Clock';
import type {
  ApiClient,
  ApiSchemas,
  UploadFile,
} from '../../services/sync/ApiClient';
import { ApiError } from '../../services/sync/ApiError';
import type { paths } from '../../types/api.generated';
import { ChangeHintSocket } from './ChangeHintSocket';
import { convertToApiError } from './convertToApiError';

const REQUEST_TIMEOUT_MS = 20_000;
/** For requests that transfer a few megabytes over a slow connection. */
const TRANSFER_TIMEOUT_MS = 120_000;

const ROUTES = {
  code: '/auth/code',
  verify: '/auth/verify',
  session: '/auth/session',
  account: '/account',
  push: '/sync/push',
  pull: '/sync/pull',
  media: '/media/{photoId}',
  weather: '/weather',
} satisfies Record<string, keyof paths>;

/** Moves bytes between the host's files and its network stack. */
export interface FileTransport {
  appendFile(
    form: FormData,
    fieldName: string,
    file: UploadFile,
  ): Promise<void>;
  /** Resolves to the HTTP status, and writes `path` only if that is 200. */
  downloadFile(
    url: string,
    headers: Record<string, string>,
    path: string,
  ): Promise<number>;
}

export interface HttpApiOptions {
  /** Without a trailing slash. */
  serverUrl: string;
  clock: Clock;
  fileTransport: FileTransport;
  createSocket?: (url: string) => WebSocket;
}

function createAuthHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

function getMediaPath(photoId: string): string {
  return ROUTES.media.replace('{photoId}', encodeURIComponent(photoId));
}

export function createHttpApiClient({
  serverUrl,
  clock,
  fileTransport,
  createSocket = (url) => new WebSocket(url),
}: HttpApiOptions): ApiClient {
  const http = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
  });

  async function sendRequest<Body = void>(
    config: AxiosRequestConfig,
  ): Promise<Body> {
    try {
      return (await http.request<Body>(config)).data;
    } catch (error) {
      throw isAxiosError(error)
        ? convertToApiError(error, clock.getCurrentTime())
        : error;
    }
  }

  return {
    requestCode: (email) =>
      sendRequest({
        method: 'POST',
        url: ROUTES.code,
        data: { email } satisfies ApiSchemas['CodeRequest'],
      }),

    verifyCode: (email, code) =>
      sendRequest({
        method: 'POST',
        url: ROUTES.verify,
        data: { email, code } satisfies ApiSchemas['VerifyRequest'],
      }),

    deleteSession: (token) =>
      sendRequest({
        method: 'DELETE',
        url: ROUTES.session,
        headers: createAuthHeaders(token),
      }),

    deleteAccount: (token) =>
      sendRequest({
        method: 'DELETE',
        url: ROUTES.account,
        headers: createAuthHeaders(token),
      }),

    async pushRecords(token, records) {
      const { rejected } = await sendRequest<ApiSchemas['PushResponse']>({
        method: 'POST',
        url: ROUTES.push,
        headers: createAuthHeaders(token),
        data: { records } satisfies ApiSchemas['PushRequest'],
        timeout: TRANSFER_TIMEOUT_MS,
      });
      return rejected;
    },

    pullRecords: (token, since) =>
      sendRequest({
        url: ROUTES.pull,
        headers: createAuthHeaders(token),
        params: { since },
        timeout: TRANSFER_TIMEOUT_MS,
      }),

    async uploadPhoto(token, photoId, file) {
      const form = new FormData();
      await fileTransport.appendFile(form, 'file', file);
      const { cloudRef } = await sendRequest<ApiSchemas['UploadResponse']>({
        method: 'PUT',
        url: getMediaPath(photoId),
        // Android refuses a form with axios's default content type.
        headers: {
          ...createAuthHeaders(token),
          'Content-Type': 'multipart/form-data',
        },
        data: form,
        timeout: TRANSFER_TIMEOUT_MS,
      });
      return cloudRef;
    },

    async downloadPhoto(token, photoId, path) {
      const status = await fileTransport
        .downloadFile(
          serverUrl + getMediaPath(photoId),
          createAuthHeaders(token),
          path,
        )
        .catch(() => undefined);
      if (status !== 200) {
        throw new ApiError(`Download of photo ${photoId} failed`, { status });
      }
    },

    fetchForecast: (lat, lon) =>
      sendRequest({ url: ROUTES.weather, params: { lat, lon } }),

    subscribeToChangeHints(token, onChangeHint) {
      const url = `${serverUrl.replace(/^http/, 'ws')}/sync/events`;
      const socket = new ChangeHintSocket(
        () => createSocket(url),
        clock,
        token,
        onChangeHint,
      );
      socket.openConnection();
      return () => socket.closeConnection();
    },
  };
}
