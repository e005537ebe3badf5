import type { Db } from '../database';
import type { Job } from '../jobs/scheduler';
import type { Task } from './context';
import type { Endpoint } from './endpoint';
import type { Reaction } from './events';
import type { ListExport } from './list-export';

/** Something that always holds. `b2b-dms verify` runs them all. */
export interface Check {
  holds: string;
  /** The rows for which it does not. */
  breaches: (db: Db) => Promise<object[]>;
}

export interface Feature {
  endpoints?: Endpoint[];
  reactions?: Reaction[];
  checks?: Check[];
  jobs?: Job[];
  tasks?: Task[];
  listExports?: ListExport[];
}
