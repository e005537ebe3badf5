import { API_PREFIX, LIVE_PATH, SOCKET_SIGNED_OUT, SOCKET_TOO_MANY, socketGreeting } from '@dms/domain/core';
import websocket from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import type { WebSocket } from 'ws';
import type { Gate } from '../http/endpoints';
import type { Meters } from '../metrics';
import { Hub, type Listener } from './hub';

const MAX_MESSAGE_BYTES = 1024;
const MAX_SOCKETS = 20_000;
const GREETING_WITHIN_MS = 10_000;
const HEARTBEAT_MS = 50_000;
const TRY_AGAIN_LATER = 1013;

function greetingIn(message: string) {
  try {
    return socketGreeting.parse(JSON.parse(message));
  } catch {
    return undefined;
  }
}

export async function serveSockets(
  app: FastifyInstance,
  { services: { database }, authenticate, limits }: Gate,
  meters: Meters | undefined,
): Promise<void> {
  const report = (error: unknown) => app.log.error({ err: error }, 'Live updates failed');
  const hub = new Hub(database, report);

  /** Drops a phone that left without closing, and a session that expired while open. */
  function keepWatch(listener: Listener) {
    const { socket } = listener;
    let isAlive = true;
    const timer = setInterval(() => {
      if (!isAlive) return socket.terminate();
      isAlive = false;
      socket.ping();
      hub.authorize(listener).catch(report);
    }, HEARTBEAT_MS);
    socket.on('pong', () => (isAlive = true)).once('close', () => clearInterval(timer));
  }

  function greet(socket: WebSocket) {
    if (app.websocketServer.clients.size > MAX_SOCKETS) return socket.close(SOCKET_TOO_MANY);
    meters?.sockets.inc();
    socket.once('close', () => meters?.sockets.dec());
    const silence = setTimeout(() => socket.terminate(), GREETING_WITHIN_MS);
    socket.once('close', () => clearTimeout(silence));
    socket.once('message', (message: Buffer) => {
      clearTimeout(silence);
      const greeting = greetingIn(message.toString());
      if (!greeting) return socket.close(SOCKET_SIGNED_OUT);
      const listener = { socket, language: greeting.language, identify: () => authenticate(greeting.token) };
      keepWatch(listener);
      hub.join(listener).catch((error: unknown) => {
        report(error);
        socket.close(TRY_AGAIN_LATER);
      });
    });
  }

  await app.register(websocket, { options: { maxPayload: MAX_MESSAGE_BYTES } });
  app.get(API_PREFIX + LIVE_PATH, { websocket: true, onRequest: (request) => limits.ofAddress(request.ip) }, greet);
  app.addHook('onClose', () => hub.close());
}
