import { SIGNED_OUT_CLOSE_CODE, type ServerFrame } from '@saleta/core/contracts/chat';
import { isProblem } from '@saleta/core/problem';
import type { WebSocket } from 'ws';
import type { Context } from '../../context';
import { type Caller, callerOfSession } from '../accounts/sessions';
import { readMessage, viewOfMessage } from '../chat/messages';
import type { LiveEvent } from './events';
import { LiveListener } from './listener';

/** Tells a client that it may have missed something: it reconnects and catches up. */
const SERVICE_RESTART = 1012;
const TRY_AGAIN_LATER = 1013;
const SOCKETS_PER_USER = 50;
const HEARTBEAT_MS = 30_000;

interface Peer {
  socket: WebSocket;
  caller: Caller;
  answeredPing: boolean;
}

/** Delivers the events of every server process to the sockets open on this one. */
export class LiveHub {
  private readonly peersByUser = new Map<string, Set<Peer>>();
  private readonly listener: LiveListener;
  private deliveries = Promise.resolve();
  private heartbeat: NodeJS.Timeout | undefined;

  constructor(private readonly context: Context) {
    const restart = (): void =>
      this.everyPeer().forEach(({ socket }) => socket.close(SERVICE_RESTART));
    // One delivery at a time keeps frames in commit order.
    const inOrder = (event: LiveEvent): void => {
      this.deliveries = this.deliveries.then(() => this.deliver(event)).catch(restart);
    };
    this.listener = new LiveListener(context.settings.DATABASE_URL, inOrder, restart);
  }

  get listening(): boolean {
    return this.listener.listening;
  }

  async start(): Promise<void> {
    await this.listener.connect();
    this.heartbeat = setInterval(() => {
      for (const peer of this.everyPeer()) {
        if (peer.answeredPing) peer.socket.ping();
        else peer.socket.terminate();
        peer.answeredPing = false;
      }
    }, HEARTBEAT_MS);
  }

  async stop(): Promise<void> {
    clearInterval(this.heartbeat);
    await this.listener.close();
    await this.deliveries;
  }

  async admit(socket: WebSocket, caller: Caller): Promise<void> {
    const peer: Peer = { socket, caller, answeredPing: true };
    const peers = this.peersByUser.get(caller.id) ?? new Set<Peer>();
    if (!this.listening || peers.size >= SOCKETS_PER_USER) return socket.close(TRY_AGAIN_LATER);
    this.peersByUser.set(caller.id, peers.add(peer));
    socket.on('pong', () => (peer.answeredPing = true));
    socket.on('close', () => {
      peers.delete(peer);
      if (peers.size === 0) this.peersByUser.delete(caller.id);
    });
    // The sign-in may have ended between the check before the upgrade and this registration.
    await callerOfSession(this.context, caller.sessionId).catch((error: unknown) =>
      socket.close(isProblem(error, 'unauthenticated') ? SIGNED_OUT_CLOSE_CODE : SERVICE_RESTART),
    );
  }

  private everyPeer(): Peer[] {
    return [...this.peersByUser.values()].flatMap((peers) => [...peers]);
  }

  private async deliver(event: LiveEvent): Promise<void> {
    if (event.type === 'signed-out') {
      for (const { socket, caller } of this.peersByUser.get(event.userId) ?? [])
        if (caller.sessionId === event.sessionId) socket.close(SIGNED_OUT_CLOSE_CODE);
      return;
    }
    const counts = Object.entries(event.unread).filter(([userId]) => this.peersByUser.has(userId));
    const row =
      counts.length > 0 && event.type === 'message'
        ? await readMessage(this.context.db, event.messageId)
        : undefined;
    for (const [userId, count] of counts) {
      for (const { socket, caller } of this.peersByUser.get(userId) ?? []) {
        const send = (frame: ServerFrame): void => socket.send(JSON.stringify(frame));
        if (row) send({ type: 'message', message: viewOfMessage(row, caller.language) });
        send({ type: 'unread', threadId: event.threadId, count });
      }
    }
  }
}
