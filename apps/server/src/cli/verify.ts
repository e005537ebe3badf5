import type { Settings } from '../platform/settings';
import { openServices } from '../services';
import { verify } from '../verify';

const BREACHES_SHOWN = 10;

export async function verifyBooks(settings: Settings): Promise<void> {
  const { database } = await openServices(settings);
  const results = await verify(database).finally(() => database.close());
  for (const { holds, breaches } of results) {
    console.log(`${breaches.length === 0 ? 'ok    ' : 'BROKEN'} ${holds}`);
    for (const breach of breaches.slice(0, BREACHES_SHOWN)) console.log(`       ${JSON.stringify(breach)}`);
  }
  if (results.some(({ breaches }) => breaches.length > 0)) process.exitCode = 1;
}
