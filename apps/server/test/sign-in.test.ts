import { sessionRoutes, userRoutes } from '@dms/domain/accounts';
import { describe, expect, it, onTestFinished } from 'vitest';
import { signIn, type ApiError } from '../src/client';
import { changePassword } from '../src/features/accounts/change-password';
import { accounts, authenticate, resetPassword } from '../src/features/accounts';
import { signIn as signInFrom } from '../src/features/accounts/sign-in';
import { allowedFailures, throttled } from '../src/features/accounts/throttle';
import { system, type Services } from '../src/platform/commands';
import { runDueJobs } from '../src/platform/jobs/scheduler';
import { readSettings } from '../src/platform/settings';
import { startServer } from '../src/server';
import { openWorld, PASSWORD, type World } from './support/world';

const outcomeOf = (attempt: Promise<unknown>) =>
  attempt.then(
    () => 'signed in',
    ({ status, message }: ApiError) => `${status} ${message}`,
  );
const times = <Result>(count: number, attempt: (index: number) => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, (_, index) => attempt(index)));
const tally = (outcomes: string[], start: string) => outcomes.filter((outcome) => outcome.startsWith(start)).length;

const from = ({ services }: Pick<World, 'services'>, address: string, login: string, password = PASSWORD) =>
  outcomeOf(signInFrom({ services, caller: system, language: 'en', address }, { login, password }));

/** Services on which something else happens between the reading of a password's hash and the first write. */
function interrupted(services: Services, interruption: () => Promise<unknown>): Services {
  let happened: Promise<unknown> | undefined;
  const write: Services['database']['write'] = async (work) => {
    await (happened ??= interruption());
    return services.database.write(work);
  };
  return { ...services, database: { ...services.database, write } };
}

describe('the throttle', () => {
  it('treats an unknown, a mistyped and a deactivated sign-in alike, even when guesses come together', async () => {
    const world = await openWorld();
    await world.admin.call(userRoutes.update, { id: world.rep.userId, active: false });
    const guess = async (login: string, password: string) =>
      (await times(14, () => outcomeOf(signIn(world.url, login, password)))).sort();

    const unknown = await guess('nobody', PASSWORD);
    expect(tally(unknown, '401 Account not found')).toBe(allowedFailures.pair);
    expect(tally(unknown, '429 Too many failed attempts. Try again in 15 minutes')).toBe(4);
    expect(await guess('retailer', 'a-wrong-guess')).toEqual(unknown);
    expect(await guess('rep', PASSWORD)).toEqual(unknown);

    await expect(world.signIn('retailer')).rejects.toMatchObject({ status: 429 });
    await world.signIn('distributor');
    await world.travelTo('2027-04-10T10:15:01+05:30');
    await world.signIn('retailer');
  });

  it('never counts the right password', async () => {
    const world = await openWorld();
    expect(tally(await times(30, () => outcomeOf(world.signIn('RETAILER'))), 'signed in')).toBe(30);
  });

  it('stops a stranger who changes address, and spares the user at a familiar one', async () => {
    const world = await openWorld();
    await from(world, 'shop', 'retailer');
    const guesses = await times(30, (index) => from(world, `stranger ${index}`, 'retailer', 'a-wrong-guess'));
    expect(tally(guesses, '401')).toBe(allowedFailures.name);
    expect(await from(world, 'shop', 'retailer')).toBe('signed in');
    expect(await from(world, 'elsewhere', 'retailer')).toMatch(/^429/);
    expect(await from(world, 'elsewhere', 'retailer', await resetPassword(world.services, 'Retailer'))).toBe(
      'signed in',
    );
  });

  it("bears a carrier's many mistyping shops, and even past that lets its regulars in", async () => {
    const world = await openWorld();
    const mistype = (index: number) =>
      throttled(world.services, { name: `shop ${index}`, address: 'carrier' }, () => Promise.resolve(false));
    await times(allowedFailures.address - 1, mistype);
    expect(await from(world, 'carrier', 'retailer')).toBe('signed in');
    await mistype(-1);
    expect(await from(world, 'carrier', 'distributor')).toMatch(/^429/);
    expect(await from(world, 'carrier', 'retailer')).toBe('signed in');
  });

  it('holds across servers', async () => {
    const world = await openWorld();
    const second = await startServer(readSettings(world.variables), { clock: world.clock });
    onTestFinished(() => second.close());
    for (let tried = 0; tried < allowedFailures.pair; tried++)
      await outcomeOf(signIn(tried % 2 ? world.url : second.url, 'retailer', 'a-wrong-guess'));
    await expect(signIn(second.url, 'retailer', PASSWORD)).rejects.toMatchObject({ status: 429 });
  });

  it('also guards the current password on an unlocked phone', async () => {
    const { retailer } = await openWorld();
    const change = (current: string) =>
      outcomeOf(retailer.call(sessionRoutes.changePassword, { current, next: 'another-password' }));
    expect(tally(await times(14, () => change('a-wrong-guess')), '409')).toBe(allowedFailures.pair);
    expect(await change(PASSWORD)).toMatch(/^429/);
  });
});

describe('a session', () => {
  it('is not opened by a password that was reset, or for a user deactivated, during the check', async () => {
    const { services, admin, rep } = await openWorld();
    const reset = interrupted(services, () => resetPassword(services, 'retailer'));
    expect(await from({ services: reset }, 'shop', 'retailer')).toMatch(/^401/);
    const deactivated = interrupted(services, () => admin.call(userRoutes.update, { id: rep.userId, active: false }));
    expect(await from({ services: deactivated }, 'road', 'rep')).toMatch(/^401/);
  });

  it('cannot undo a reset with a password change that began before it', async () => {
    const world = await openWorld();
    const caller = (await authenticate(world.services, world.retailer.token))!;
    const services = interrupted(world.services, () => resetPassword(world.services, 'retailer'));
    await expect(
      changePassword.run({ services, caller, language: 'en' }, { current: PASSWORD, next: 'kept-by-a-thief' }),
    ).rejects.toMatchObject({ code: 'wrongPassword' });
  });

  it('lasts while it is used, and is cleared after 30 idle days', async () => {
    const world = await openWorld();
    await world.travelTo('2027-04-10T11:00:00+05:30');
    const [busy, idle] = [await world.signIn('retailer'), await world.signIn('distributor')];
    const on = (date: string): Services => ({ ...world.services, clock: () => new Date(date) });
    const sessions = () => world.services.database.reader.selectFrom('sessions').select('id').execute();
    const before = await sessions();

    expect(await authenticate(on('2027-05-09'), busy.token)).toMatchObject({ userId: busy.userId });
    expect(await authenticate(on('2027-06-01'), busy.token)).toMatchObject({ userId: busy.userId });
    expect(await authenticate(on('2027-06-01'), idle.token)).toMatchObject({ code: 'notSignedIn' });
    await runDueJobs(on('2027-06-01'), accounts.jobs!);
    expect(await sessions()).toHaveLength(before.length - 1);
  });

  it('ends after 180 days however much it is used', async () => {
    const { services, retailer } = await openWorld({ at: '2027-01-01T10:00:00Z' });
    const after = (days: number) =>
      authenticate({ ...services, clock: () => new Date(Date.UTC(2027, 0, 1 + days, 10)) }, retailer.token);
    for (let days = 7; days < 170; days += 7) expect(await after(days)).toMatchObject({ userId: retailer.userId });
    expect(await after(180)).toMatchObject({ code: 'notSignedIn' });
  });

  it('is listed to its user, and says that it was revoked once the password is changed elsewhere', async () => {
    const world = await openWorld();
    const other = await world.signIn('retailer');
    expect((await other.call(sessionRoutes.list, {})).items.map(({ current }) => current).sort()).toEqual([
      false,
      true,
    ]);
    await other.call(sessionRoutes.changePassword, { current: PASSWORD, next: 'another-password' });
    await expect(world.retailer.call(sessionRoutes.me, {})).rejects.toMatchObject({
      status: 401,
      code: 'sessionRevoked',
    });
    expect((await other.call(sessionRoutes.list, {})).items).toMatchObject([{ current: true }]);
  });
});
