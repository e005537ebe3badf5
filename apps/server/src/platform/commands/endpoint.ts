import { refuse, type Input, type Language, type Output, type Route } from '@dms/domain/core';
import type { Command } from './command';
import { readerFor, type Caller, type Reader, type Services, type Task } from './context';
import { runRecorded } from './record';

/** One request, whatever carried it. */
export interface Call {
  services: Services;
  /** On a public route, `system`. */
  caller: Caller;
  language: Language;
  /** The idempotency key. */
  key?: string;
  /** The file of an upload route. */
  bytes?: Buffer;
  address?: string;
  userAgent?: string;
}

export interface Endpoint<R extends Route = Route> {
  route: R;
  /** Takes validated input from a caller that `admit` has let in. */
  run(call: Call, input: Input<R>): Promise<Output<R>>;
  /** The part that runs in the background, if any. */
  task?: Task;
  /** It is one transaction and nothing else, so any process can run it. */
  isPlainCommand?: true;
}

export function admit(route: Route, caller: Caller): void {
  if (route.roles === 'public') return;
  if (caller.mustChangePassword && route.openBefore !== 'password') throw refuse.passwordNotChanged();
  if (caller.kycStatus !== 'Approved' && !route.openBefore) throw refuse.kycNotApproved();
  if (!route.roles.includes(caller.role) || (route.ownerOnly && caller.staff)) throw refuse.notAllowed();
}

/** Manages its own transactions: signing in, or a bulk action that runs a command for each record. */
export const action = <R extends Route>(
  route: R,
  run: (call: Call, input: Input<R>) => Promise<Output<R>>,
): Endpoint<R> => ({
  route,
  // Parsing drops every field that the route does not list.
  run: async (call, input) => route.output.parse(await run(call, input)) as Output<R>,
});

export const query = <R extends Route>(
  route: R,
  read: (reader: Reader, input: Input<R>) => Promise<Output<R>>,
): Endpoint<R> => action(route, (call, input) => read(readerFor(call.services, call.caller, call.language), input));

/** A command whose slow part, such as hashing a password or storing a file, happens before the transaction. */
export const preparedCommand = <R extends Route, Prepared>(
  route: R,
  prepare: (call: Call, input: Input<R>) => Promise<Prepared>,
  run: (tx: Command, input: Input<R>, prepared: Prepared) => Promise<Output<R>>,
): Endpoint<R> => ({
  route,
  run: (call, input) =>
    runRecorded(route, call, input, async () => {
      const prepared = await prepare(call, input);
      return (tx) => run(tx, input, prepared);
    }) as Promise<Output<R>>,
});

export const command = <R extends Route>(
  route: R,
  run: (tx: Command, input: Input<R>) => Promise<Output<R>>,
): Endpoint<R> => ({ ...preparedCommand(route, () => Promise.resolve(), run), isPlainCommand: true });
