import type { Clock } from '../../services/Clock';
import type { ApiSchemas } from '../../services/sync/ApiClient';
import { computeBackoffDelay } from '../../utils/async/computeBackoffDelay';
import { parseJson } from '../../utils/parseJson';

/** The server sends a heartbeat after 25 seconds without another event. */
const HEARTBEAT_TIMEOUT_MS = 60_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

/** A connection to `/sync/events` that reconnects until it is closed. */
export class ChangeHintSocket {
  private socket?: WebSocket;
  private failureCount = 0;
  /** Cancels the heartbeat timeout, or the delay before a reconnection. */
  private cancelTimer?: () => void;

  constructor(
    private readonly createSocket: () => WebSocket,
    private readonly clock: Clock,
    private readonly token: string,
    private readonly onChangeHint: () => void,
  ) {}

  openConnection(): void {
    const socket = this.createSocket();
    this.socket = socket;
    // Proxies log URLs, so the token is the first message instead.
    socket.onopen = () => socket.send(this.token);
    socket.onmessage = ({ data }) => this.handleMessage(String(data));
    socket.onclose = ({ code }) => this.handleSocketClose(code);
    socket.onerror = () => this.scheduleReconnection();
    this.restartHeartbeatTimeout();
  }

  closeConnection(): void {
    this.cancelTimer?.();
    const { socket } = this;
    this.socket = undefined;
    if (socket) {
      // Android ignores `close` until the connection has opened.
      socket.onopen = () => socket.close();
      socket.onmessage = null;
      socket.onclose = null;
      socket.onerror = () => undefined;
      socket.close();
    }
  }

  private handleMessage(text: string): void {
    this.failureCount = 0;
    this.restartHeartbeatTimeout();
    const event = parseJson(text) as ApiSchemas['SyncEvent'] | undefined;
    // `ready` is a hint too: changes before the subscription sent no event.
    if (event?.type === 'ready' || event?.type === 'change') {
      this.onChangeHint();
    }
  }

  private handleSocketClose(code: number | undefined): void {
    if (code === UNAUTHORIZED_CLOSE_CODE) {
      this.closeConnection();
      // The pull receives a 401, which pauses the session.
      this.onChangeHint();
    } else {
      this.scheduleReconnection();
    }
  }

  private restartHeartbeatTimeout(): void {
    this.cancelTimer?.();
    this.cancelTimer = this.clock.startTimer(
      () => this.scheduleReconnection(),
      HEARTBEAT_TIMEOUT_MS,
    );
  }

  private scheduleReconnection(): void {
    this.closeConnection();
    this.failureCount += 1;
    this.cancelTimer = this.clock.startTimer(
      () => this.openConnection(),
      computeBackoffDelay(this.failureCount),
    );
  }
}
