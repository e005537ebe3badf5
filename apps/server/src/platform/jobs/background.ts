import { Piscina } from 'piscina';
import type { Services, Task } from '../commands/context';
import { outcomeOf, resultOf, type Outcome } from '../outcome';

export interface TaskOrder {
  name: string;
  input: unknown;
}

const IDLE_MS = 20_000;

/** Threads start when there is work and end when idle, so that a quiet server stays small. */
export function backgroundThreads(script: URL, workerData: unknown) {
  const pool = new Piscina<TaskOrder, Outcome>({
    filename: script.href,
    workerData,
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: IDLE_MS,
    // With a bound, V8 collects sooner: a large import peaks at two thirds of the memory.
    resourceLimits: { maxOldGenerationSizeMb: 1024, maxYoungGenerationSizeMb: 16 },
    atomics: 'disabled',
  });
  const run: Services['inBackground'] = async ({ name }, input) => resultOf(await pool.run({ name, input })) as never;
  return { run, close: () => pool.close() };
}

/** The thread's side. */
export async function carryOut(
  services: Services,
  tasks: readonly Task[],
  { name, input }: TaskOrder,
): Promise<Outcome> {
  const task = tasks.find((known) => known.name === name);
  if (!task) throw new Error(`No feature lists the task "${name}"`);
  return outcomeOf(() => task.run(services, input as never));
}
