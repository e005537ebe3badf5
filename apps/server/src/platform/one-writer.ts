// Processes that take turns at SQLite's write lock each commit alone, and empty each other's page cache. So those that
// serve hand their commands to the first process, where commands that arrive together share a commit.
import cluster from 'node:cluster';
import { nameOf, type Input, type Route } from '@dms/domain/core';
import type { Call, Endpoint, Services } from './commands';
import { outcomeOf, resultOf, type Outcome } from './outcome';
import type { Settings } from './settings';

interface Handed {
  ticket: number;
  route: string;
  call: Pick<Call, 'caller' | 'language' | 'key'>;
  input: Input<Route>;
}

interface Answer {
  ticket: number;
  outcome: Outcome;
}

export const hasOneWriter = ({ databaseUrl, processes }: Settings): boolean => !databaseUrl && processes > 1;

/** Sends all that one turn of the event loop gives it as one message. */
function batching<Item>(send: (items: Item[]) => void) {
  const items: Item[] = [];
  return (item: Item) => void (items.push(item) === 1 && setImmediate(() => send(items.splice(0))));
}

export function handingCommandsOver(endpoints: Endpoint[]): Endpoint[] {
  const waiting = new Map<number, (outcome: Outcome) => void>();
  const hand = batching<Handed>((commands) => process.send?.({ commands }));
  let tickets = 0;
  process.on('message', ({ answers = [] }: { answers?: Answer[] }) => {
    for (const { ticket, outcome } of answers) {
      waiting.get(ticket)?.(outcome);
      waiting.delete(ticket);
    }
  });
  return endpoints.map((endpoint) => {
    if (!endpoint.isPlainCommand) return endpoint;
    const route = nameOf(endpoint.route);
    const run: Endpoint['run'] = ({ caller, language, key }, input) =>
      new Promise<Outcome>((resolve) => {
        waiting.set(++tickets, resolve);
        hand({ ticket: tickets, route, call: { caller, language, key }, input });
      }).then(resultOf);
    return { ...endpoint, run };
  });
}

/** Call it before any process is started. Commands wait until `opening` has resolved. */
export function takeCommands(opening: Promise<{ services: Services; endpoints: Endpoint[] }>): void {
  const ready = opening.then(({ services, endpoints }) => ({
    services,
    byName: new Map(endpoints.map((endpoint) => [nameOf(endpoint.route), endpoint])),
  }));
  // Whoever opened it reports a failure.
  ready.catch(() => undefined);
  async function carryOut({ route, call, input }: Handed) {
    const { services, byName } = await ready;
    return byName.get(route)?.run({ ...call, services }, input);
  }
  cluster.on('fork', (worker) => {
    // A process that has died loses its answers, and its clients send their commands again under the same keys.
    const answer = batching<Answer>((answers) => worker.send({ answers }, () => undefined));
    worker.on('message', ({ commands = [] }: { commands?: Handed[] }) => {
      for (const handed of commands)
        void outcomeOf(() => carryOut(handed)).then((outcome) => answer({ ticket: handed.ticket, outcome }));
    });
  });
}
