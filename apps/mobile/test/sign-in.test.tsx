import { it } from '@jest/globals';
import { setServerAddress } from '../src/platform';
import { launch, openWorld, PASSWORD, press, see, tap, type } from './support/app';

async function signIn(login: string) {
  await type('E-mail or user ID', login);
  await type('Password', PASSWORD);
  await press('Sign in');
}

it('check 1: an unknown ID is told that its account was not found', async () => {
  await openWorld();
  await launch(null);
  await signIn('nobody');
  await see('Account not found — contact your company admin');
  await see('Check your ID and password.');
});

it('asks for the server at first launch, then signs in', async () => {
  const world = await openWorld();
  setServerAddress(null);
  await launch(null);
  await type('Server address', world.url);
  await press('Connect');
  await signIn('retailer');
  await tap('More');
  await see('Ganesh Kirana');
});
