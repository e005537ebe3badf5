import {
  API_PREFIX,
  LIVE_PATH,
  SOCKET_SIGNED_OUT,
  type Language,
  type LiveMessage,
  type Topic,
} from '@dms/domain/core';
import { useEffect, useEffectEvent } from 'react';
import { refetchAll, refetchTopics } from './cache';
import { serverAddress } from './serverAddress';
import { endRefusedSession } from './session';

export type LiveNotification = Extract<LiveMessage, { type: 'notification' }>;

/** A busy network sends hints without pause. The first is followed at once, and later ones after a rest. */
const REST_MS = 700;
const MAX_BACKOFF_MS = 30_000;
const listeners = new Set<(notification: LiveNotification) => void>();

/** Follows the server's hints, reconnecting until the returned function is called. */
export function followChanges(token: string, language: Language): () => void {
  let socket: WebSocket;
  let failures = 0;
  let reconnect: ReturnType<typeof setTimeout> | undefined;
  let isRefetching = false;
  let changed = new Set<Topic>();
  const putOff = new Set<ReturnType<typeof setTimeout>>();

  // Waiting for each round matters on a slow link, where a new round would cancel the last before it had arrived.
  async function refetchChanged() {
    isRefetching = true;
    while (changed.size > 0) {
      const topics = changed;
      changed = new Set();
      await refetchTopics(topics);
      await new Promise((resolve) => setTimeout(resolve, REST_MS));
    }
    isRefetching = false;
  }

  function follow(topics: Topic[]) {
    for (const topic of topics) changed.add(topic);
    if (!isRefetching) void refetchChanged();
  }

  function receive(message: LiveMessage) {
    if (message.type === 'notification') return listeners.forEach((listener) => listener(message));
    if (message.type === 'ready') {
      failures = 0;
      // Whatever changed before this moment sent no hint here.
      return void refetchAll();
    }
    const { topics, spreadMs } = message;
    if (!spreadMs) return follow(topics);
    const timer = setTimeout(() => {
      putOff.delete(timer);
      follow(topics);
    }, Math.random() * spreadMs);
    putOff.add(timer);
  }

  function connect() {
    socket = new WebSocket(serverAddress().replace(/^http/, 'ws') + API_PREFIX + LIVE_PATH);
    socket.onopen = () => socket.send(JSON.stringify({ token, language }));
    socket.onmessage = ({ data }) => receive(JSON.parse(String(data)) as LiveMessage);
    // A close follows every error.
    socket.onerror = () => undefined;
    socket.onclose = ({ code, reason }) => {
      if (code === SOCKET_SIGNED_OUT) return endRefusedSession(token, reason);
      // Jitter keeps every phone from returning at once after a restart.
      reconnect = setTimeout(connect, Math.min(MAX_BACKOFF_MS, 1_000 * 2 ** failures++) * (0.5 + Math.random() / 2));
    };
  }

  connect();
  return () => {
    clearTimeout(reconnect);
    putOff.forEach((timer) => clearTimeout(timer));
    changed.clear();
    socket.onclose = socket.onmessage = null;
    socket.close();
  };
}

export function useLiveNotifications(listener: (notification: LiveNotification) => void) {
  const onNotification = useEffectEvent(listener);
  useEffect(() => {
    const subscription = (notification: LiveNotification) => onNotification(notification);
    listeners.add(subscription);
    return () => void listeners.delete(subscription);
  }, []);
}
