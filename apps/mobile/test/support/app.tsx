import { resolve } from 'node:path';
import { sessionRoutes } from '@dms/domain/accounts';
import { afterEach } from '@jest/globals';
import {
  act,
  cleanup,
  cleanupAsync,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { startRealServer, type RealServer } from '../../../../e2e/support/server';
import type { Actor } from '../../../server/test/support/actor';
import { Network } from '../../../server/test/support/network';
import { App } from '../../src/app/App';
import { navigate, queryClient, setServerAddress, startSession, type Destination } from '../../src/platform';
import { endSession } from '../../src/platform/api/session';
import { navigationRef } from '../../src/platform/navigation/navigate';
import { phone } from './phone';

export { PASSWORD, rupees } from '../../../server/test/support/network';
export { phone, screen, waitFor };

configure({ asyncUtilTimeout: 20_000 });

let server: RealServer | undefined;

/** Starts a real server with the usual trading network, for this test alone. */
export async function openWorld() {
  server = await startRealServer(resolve(__dirname, '../../../..'));
  setServerAddress(server.url);
  return Network.on(server.url);
}

function closeApp() {
  cleanup();
  endSession('signedOut');
}

/** Launches the app as the actor, or signed out for `null`, in place of whoever had it open. */
export async function launch(actor: Actor | null, ...destination: Destination | []) {
  closeApp();
  if (actor) startSession({ token: actor.token!, user: await actor.call(sessionRoutes.me, {}) });
  render(<App />);
  if (actor) await open(destination);
}

/** Closes the app and opens it without a signal. Only what it wrote to the phone is left. */
export async function restartOffline(...destination: Destination) {
  // While the app is still mounted, it would write the emptied cache to the phone.
  await cleanupAsync();
  queryClient.clear();
  await server?.stop();
  render(<App />);
  setConnected(false);
  await open(destination);
}

async function open(destination: Destination | []) {
  await waitFor(() => {
    if (!navigationRef.isReady()) throw new Error('The app has not opened');
  });
  if (destination.length !== 0) act(() => navigate(...destination));
}

export const see = async (words: string | RegExp) => (await screen.findAllByText(words))[0]!;
// A handler's promise is dropped, since it may be waiting for the answer to a dialog.
export const tap = async (words: string | RegExp) => void fireEvent.press(await see(words));
export const button = async (name: string | RegExp) => (await screen.findAllByRole('button', { name })).at(-1)!;
export const press = async (name: string | RegExp) =>
  void fireEvent.press((await screen.findAllByRole('button', { name, disabled: false })).at(-1)!);
export const type = async (label: string | RegExp, text: string) =>
  void fireEvent.changeText(await screen.findByLabelText(label), text);
export const setConnected = (connected: boolean) => act(() => phone.setConnected(connected));

afterEach(async () => {
  closeApp();
  phone.notifications.length = 0;
  await server?.finish();
  server = undefined;
});
