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
import { currentToken, endSession } from './session';

export type LiveNotification = Extract<LiveMessage, { type: 'notification' }>;

const COALESCE_MS = 250;
const MAX_BACKOFF_MS = 30_000;
const listeners = new Set<(notification: LiveNotification) => void>();

/** Follows the server's hints, reconnecting until the returned function is called. */
export function followChanges(token: string, language: Language): () => void {
  let socket: WebSocket;
  let failures = 0;
  let reconnect: ReturnType<typeof setTimeout> | undefined;
  let flush: ReturnType<typeof setTimeout> | undefined;
  let changed = new Set<Topic>();

  function receive(message: LiveMessage) {
    if (message.type === 'notification') return listeners.forEach((listener) => listener(message));
    if (message.type === 'ready') {
      failures = 0;
      // Whatever changed before this moment sent no hint here.
      return void refetchAll();
    }
    for (const topic of message.topics) changed.add(topic);
    flush ??= setTimeout(() => {
      void refetchTopics(changed);
      changed = new Set();
      flush = undefined;
    }, COALESCE_MS);
  }

  function connect() {
    socket = new WebSocket(serverAddress().replace(/^http/, 'ws') + API_PREFIX + LIVE_PATH);
    socket.onopen = () => socket.send(JSON.stringify({ token, language }));
    socket.onmessage = ({ data }) => receive(JSON.parse(String(data)) as LiveMessage);
    // A close follows every error.
    socket.onerror = () => undefined;
    socket.onclose = ({ code }) => {
      if (code === SOCKET_SIGNED_OUT) return token === currentToken() ? endSession('expired') : undefined;
      // Jitter keeps every phone from returning at once after a restart.
      reconnect = setTimeout(connect, Math.min(MAX_BACKOFF_MS, 1_000 * 2 ** failures++) * (0.5 + Math.random() / 2));
    };
  }

  connect();
  return () => {
    clearTimeout(reconnect);
    clearTimeout(flush);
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
