import { SOCKET_SIGNED_OUT, type Language, type LiveMessage, type Topic } from '@dms/domain/core';
import type { WebSocket } from 'ws';
import type { Caller } from '../commands/context';
import type { Database } from '../database';
import { channelsOf, type Change, type Channel } from './changes';

export interface Listener {
  socket: WebSocket;
  language: Language;
  identify: () => Promise<Caller | undefined>;
}

/** A client this far behind is dropped. It reads everything again when it reconnects. */
const MAX_UNSENT_BYTES = 256 * 1024;

function send({ socket }: Listener, message: LiveMessage): void {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else socket.send(JSON.stringify(message));
}

/** Passes committed changes to the sockets that may hear of them. */
export class Hub {
  private readonly byChannel = new Map<Channel, Set<Listener>>();
  private readonly joined = new Map<Listener, Channel[]>();
  private following: ReturnType<Database['follow']> | undefined;
  private delivering = Promise.resolve();

  constructor(
    private readonly database: Database,
    private readonly onError: (error: unknown) => void,
  ) {}

  async join(listener: Listener): Promise<void> {
    // A process that never gets a socket never reads the change table.
    await (this.following ??= this.startFollowing());
    listener.socket.once('close', () => this.leave(listener));
    if (await this.authorize(listener)) send(listener, { type: 'ready' });
  }

  /** Puts a listener on its channels as they stand now, or closes it if its session has ended. */
  async authorize(listener: Listener): Promise<boolean> {
    const caller = await listener.identify();
    this.leave(listener);
    if (!caller) listener.socket.close(SOCKET_SIGNED_OUT);
    if (!caller || listener.socket.readyState !== listener.socket.OPEN) return false;
    const channels = channelsOf(caller);
    this.joined.set(listener, channels);
    for (const channel of channels)
      this.byChannel.set(channel, (this.byChannel.get(channel) ?? new Set()).add(listener));
    return true;
  }

  async close(): Promise<void> {
    await (
      await this.following
    )?.();
    await this.delivering;
  }

  private startFollowing() {
    const queue = (payloads: unknown[]) => {
      this.delivering = this.delivering.then(() => this.deliver(payloads.flat() as Change[])).catch(this.onError);
    };
    return this.database.follow(queue, this.onError).catch((error: unknown) => {
      this.following = undefined;
      throw error;
    });
  }

  private leave(listener: Listener): void {
    for (const channel of this.joined.get(listener) ?? []) {
      const listeners = this.byChannel.get(channel);
      if (listeners?.delete(listener) && listeners.size === 0) this.byChannel.delete(channel);
    }
    this.joined.delete(listener);
  }

  private on(channels: Iterable<Channel>): Listener[] {
    return [...channels].flatMap((channel) => [...(this.byChannel.get(channel) ?? [])]);
  }

  private async deliver(changes: Change[]): Promise<void> {
    const stale = new Map<Listener, Topic[]>();
    const hint = (listener: Listener, topic: Topic) => stale.set(listener, [...(stale.get(listener) ?? []), topic]);

    // Rights come first, so that nothing committed after a revocation reaches the revoked.
    const suspects = new Set(changes.flatMap((change) => ('reauthorize' in change ? this.on(change.reauthorize) : [])));
    for (const listener of suspects) if (await this.authorize(listener)) hint(listener, 'me');

    const channelsByTopic = new Map<Topic, Set<Channel>>();
    for (const change of changes) {
      if ('topic' in change) {
        const channels = channelsByTopic.get(change.topic) ?? new Set();
        for (const channel of change.channels) channels.add(channel);
        channelsByTopic.set(change.topic, channels);
      } else if ('notice' in change) {
        const { title, body, ...data } = change.notice;
        for (const { id, userId } of change.recipients) {
          for (const listener of this.on([`user:${userId}`])) {
            send(listener, {
              type: 'notification',
              id,
              title: title[listener.language],
              body: body[listener.language],
              data,
            });
            hint(listener, 'notifications');
          }
        }
      }
    }
    for (const [topic, channels] of channelsByTopic) for (const listener of this.on(channels)) hint(listener, topic);
    for (const [listener, topics] of stale) send(listener, { type: 'changed', topics: [...new Set(topics)] });
  }
}
