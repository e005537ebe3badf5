import type pg from 'pg';

export type Ask = (query: pg.QueryConfig) => Promise<pg.QueryResult>;

/** Statements go out without waiting for earlier answers, and all those of one turn of the event loop in one packet. */
export function pipelineOver(client: pg.PoolClient): Ask {
  const { stream } = (client as unknown as pg.Client).connection;
  return (query) => {
    if (stream.writableCorked === 0) {
      stream.cork();
      setImmediate(() => stream.uncork());
    }
    return client.query(query);
  };
}

/** One connection that carries the quick reads of all requests, so that they share packets and wake-ups. */
export function sharedPipeline(pool: pg.Pool) {
  let line: Promise<{ ask: Ask; leave(): void }> | undefined;

  async function open() {
    const client = await pool.connect().catch((error: unknown) => {
      line = undefined;
      throw error;
    });
    let hasLeft = false;
    const leave = () => {
      if (hasLeft) return;
      hasLeft = true;
      line = undefined;
      client.release(true);
    };
    client.once('error', leave);
    return { ask: pipelineOver(client), leave };
  }

  return {
    ask: (async (query) => (await (line ??= open())).ask(query)) satisfies Ask,
    close: async () => (await line?.catch(() => undefined))?.leave(),
  };
}
