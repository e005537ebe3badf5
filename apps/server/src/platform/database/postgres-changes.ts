import pg from 'pg';
import type { Database } from './engine';

const CHANNEL = 'changes';
const ANNOUNCE_AFTER_MS = 10;
/** Covers a wake-up that was lost with its sender or with the listening connection. */
const FOLLOW_EVERY_MS = 1_000;

// Commits do not finish in sequence order, so a follower remembers which transactions it has seen, not a position.
const UNSEEN_CHANGES = `
  select pg_current_snapshot()::text as seen, coalesce(json_agg(payload order by seq), '[]') as payloads
  from changes
  where xid >= pg_snapshot_xmin($1::pg_snapshot) and not pg_visible_in_snapshot(xid, $1::pg_snapshot)`;

/** Wakes followers after commits. A NOTIFY inside a transaction would make all commits queue for one lock. */
export function commitAnnouncer(pool: pg.Pool) {
  let timer: NodeJS.Timeout | undefined;
  const send = async () => {
    clearTimeout(timer);
    timer = undefined;
    // Followers also poll, so a failure here only delays them.
    await pool.query(`notify ${CHANNEL}`).catch(() => undefined);
  };
  return {
    announce: () => void (timer ??= setTimeout(() => void send(), ANNOUNCE_AFTER_MS)),
    flush: async () => timer && send(),
  };
}

export const changeFollower =
  (pool: pg.Pool, connectionString: string): Database['follow'] =>
  async (listener, onError) => {
    let seen = (await pool.query<{ seen: string }>('select pg_current_snapshot()::text as seen')).rows[0]?.seen;
    let ear: pg.Client | undefined;
    let reading = Promise.resolve();
    let isReadQueued = false;

    async function read() {
      isReadQueued = false;
      const [row] = (await pool.query<{ seen: string; payloads: unknown[] }>(UNSEEN_CHANGES, [seen])).rows;
      seen = row?.seen;
      if (row?.payloads.length) listener(row.payloads);
    }

    function catchUp() {
      if (isReadQueued) return;
      isReadQueued = true;
      reading = reading.then(read).catch(onError);
    }

    async function listen() {
      const client = (ear = new pg.Client({ connectionString }));
      const drop = (error: unknown) => {
        if (ear !== client) return;
        ear = undefined;
        onError(error);
        void client.end();
      };
      client.on('notification', catchUp).on('error', drop);
      await client
        .connect()
        .then(() => client.query(`listen ${CHANNEL}`))
        .catch(drop);
    }

    await listen();
    const timer = setInterval(() => {
      if (!ear) void listen();
      catchUp();
    }, FOLLOW_EVERY_MS);
    return async () => {
      clearInterval(timer);
      await ear?.end();
      await reading;
    };
  };
