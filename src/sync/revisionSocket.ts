import type { TokenSession } from '@/lib/api/tokenSession';
import type { Network, Socket } from '@/lib/services/network';
import { RetryTimer } from './retryTimer';

/** Keeps a connection to WS /sync/events from connect() until disconnect(). */
export class RevisionSocket {
  private socket: Socket | null = null;
  private readonly retryTimer = new RetryTimer();

  constructor(
    private readonly network: Network,
    private readonly session: TokenSession,
    private readonly onRevision: (revision: number) => void,
  ) {}

  connect(): void {
    if (this.socket) return;
    const socket = this.network.openSocket(
      `${this.network.apiUrl.replace(/^http/, 'ws')}/sync/events`,
    );
    this.socket = socket;
    socket.onopen = async () => {
      try {
        socket.send(JSON.stringify({ accessToken: await this.session.getAccessToken() }));
      } catch {
        socket.close();
      }
    };
    socket.onmessage = ({ data }) => {
      this.retryTimer.resetBackoff();
      this.onRevision(JSON.parse(data).revision);
    };
    socket.onerror = () => socket.close();
    socket.onclose = () => {
      if (this.socket !== socket) return;
      this.socket = null;
      this.retryTimer.scheduleRetry(() => this.connect());
    };
  }

  disconnect(): void {
    const { socket } = this;
    this.socket = null;
    this.retryTimer.resetBackoff();
    socket?.close();
  }
}
