import pg from 'pg';
import { Db } from './db';
import type { Database } from './engine';
import { changeFollower, commitAnnouncer } from './postgres-changes';
import { PostgresConnection } from './postgres-connection';
import { pipelineOver, sharedPipeline } from './postgres-pipeline';

const POOL_SIZE = 16;
const MAX_ATTEMPTS = 3;
const DEADLOCK = '40P01';

const types = new pg.TypeOverrides();
for (const type of [pg.types.builtins.INT8, pg.types.builtins.NUMERIC]) {
  types.setTypeParser(type, (digits: string) => {
    const value = Number(digits);
    if (Math.abs(value) > Number.MAX_SAFE_INTEGER) throw new RangeError(`${digits} is too large to be exact`);
    return value;
  });
}

export function openPostgres(connectionString: string): Database {
  const pool = new pg.Pool({
    connectionString,
    max: POOL_SIZE,
    types,
    connectionTimeoutMillis: 10_000,
    pipeline: true,
  });
  // A lost connection also fails its query, or leaves the pool if idle. Unheard, the event would end the process.
  const ignore = () => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  const announcer = commitAnnouncer(pool);
  const quickReads = sharedPipeline(pool);
  const sessions = new WeakMap<pg.PoolClient, { link: PostgresConnection; db: Db }>();

  function sessionOn(client: pg.PoolClient) {
    const known = sessions.get(client);
    if (known) return known;
    const link = new PostgresConnection(pipelineOver(client));
    const session = { link, db: new Db(link) };
    sessions.set(client, session);
    return session;
  }

  async function transact<Result>(begin: string, work: (db: Db) => Promise<Result>): Promise<Result> {
    const client = await pool.connect();
    const { link, db } = sessionOn(client);
    let isBroken = false;
    try {
      await link.begin(begin);
      const result = await work(db);
      await link.commit();
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => (isBroken = true));
      throw error;
    } finally {
      client.release(isBroken);
    }
  }

  return {
    reader: new Db(new PostgresConnection((query) => pool.query(query), quickReads.ask)),
    async write(work) {
      for (let attempt = 1; ; attempt++) {
        try {
          const result = await transact('begin', work);
          announcer.announce();
          return result;
        } catch (error) {
          if ((error as { code?: string }).code !== DEADLOCK || attempt === MAX_ATTEMPTS) throw error;
        }
      }
    },
    snapshot: (work) => transact('begin isolation level repeatable read read only', work),
    follow: changeFollower(pool, connectionString),
    async close() {
      await announcer.flush();
      await quickReads.close();
      await pool.end();
    },
  };
}
