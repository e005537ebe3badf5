import {
  Refusal,
  SOCKET_SIGNED_OUT,
  SOCKET_TOO_MANY,
  type Language,
  type LiveMessage,
  type Topic,
} from '@dms/domain/core';
import type { WebSocket } from 'ws';
import type { Caller } from '../commands/context';
import type { Database } from '../database';
import { channelsOf, type Change, type Channel } from './changes';

export interface Listener {
  socket: WebSocket;
  language: Language;
  identify: () => Promise<Caller | Refusal>;
}

/** A client this far behind is dropped. It reads everything again when it reconnects. */
const MAX_UNSENT_BYTES = 256 * 1024;
export const SOCKETS_PER_USER = 50;

/** A seller's stock moves with every order, and each hint sends all its buyers who are looking back to the catalog. */
const AVAILABILITY_REST_MS = 3_000;

/** Those who hear a hint with many others spread their refetches over time, which grows with their number. */
const CROWD = 50;
const SPREAD_MS_EACH = 3;

function send({ socket }: Listener, message: LiveMessage): void {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else socket.send(JSON.stringify(message));
}

/** Passes committed changes to the sockets that may hear of them. */
export class Hub {
  private readonly byChannel = new Map<Channel, Set<Listener>>();
  private readonly joined = new Map<Listener, Channel[]>();
  /** Channels that have just heard of availability, and whether it has changed again since. */
  private readonly resting = new Map<Channel, boolean>();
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
    const { socket } = listener;
    if (caller instanceof Refusal) socket.close(SOCKET_SIGNED_OUT, caller.code);
    else if (this.on([`user:${caller.userId}`]).length >= SOCKETS_PER_USER) socket.close(SOCKET_TOO_MANY);
    if (caller instanceof Refusal || socket.readyState !== socket.OPEN) return false;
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

  private queue(changes: Change[]): void {
    this.delivering = this.delivering.then(() => this.deliver(changes)).catch(this.onError);
  }

  private startFollowing() {
    const queue = (payloads: unknown[]) => this.queue(payloads.flat() as Change[]);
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

  /** False if the channel is already resting. It then hears once, when the rest ends. */
  private startRest(channel: Channel): boolean {
    const isResting = this.resting.has(channel);
    this.resting.set(channel, isResting);
    if (isResting) return false;
    setTimeout(() => {
      const hasChanged = this.resting.get(channel);
      this.resting.delete(channel);
      if (hasChanged) this.queue([{ topic: 'availability', channels: [channel] }]);
    }, AVAILABILITY_REST_MS).unref();
    return true;
  }

  private async deliver(changes: Change[]): Promise<void> {
    const stale = new Map<Listener, { topics: Set<Topic>; audience: number }>();
    const hint = (listener: Listener, topic: Topic, audience = 1) => {
      const earlier = stale.get(listener) ?? { topics: new Set(), audience };
      stale.set(listener, { topics: earlier.topics.add(topic), audience: Math.min(audience, earlier.audience) });
    };

    // Rights come first, so that nothing committed after a revocation reaches the revoked.
    const suspects = new Set(changes.flatMap((change) => ('reauthorize' in change ? this.on(change.reauthorize) : [])));
    for (const listener of suspects) {
      // A socket whose rights cannot be read is dropped, rather than left with the old ones.
      const isKnown = await this.authorize(listener).catch(() => listener.socket.terminate());
      if (isKnown) hint(listener, 'me');
    }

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
    const availability = channelsByTopic.get('availability');
    for (const channel of availability ?? []) if (!this.startRest(channel)) availability?.delete(channel);
    for (const [topic, channels] of channelsByTopic)
      for (const channel of channels) {
        const listeners = this.on([channel]);
        for (const listener of listeners) hint(listener, topic, listeners.length);
      }
    for (const [listener, { topics, audience }] of stale) {
      const spreadMs = audience > CROWD ? audience * SPREAD_MS_EACH : undefined;
      send(listener, { type: 'changed', topics: [...topics], spreadMs });
    }
  }
}
