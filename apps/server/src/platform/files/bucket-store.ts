import { AwsClient } from 'aws4fetch';
import type { Settings } from '../settings';
import type { FileStore } from './file-store';

const ANSWER_WITHIN_MS = 30_000;

/** An S3-compatible store, which several servers can share. */
export function bucketStore({ name, endpoint, region, credentials }: NonNullable<Settings['bucket']>): FileStore {
  const client = new AwsClient({ ...credentials, region, service: 's3', retries: 3 });
  async function send(method: string, key: string, body?: Uint8Array): Promise<Buffer> {
    const signal = AbortSignal.timeout(ANSWER_WITHIN_MS);
    const response = await client.fetch(`${endpoint}/${name}/${encodeURIComponent(key)}`, { method, body, signal });
    const bytes = Buffer.from(await response.arrayBuffer());
    if (response.ok) return bytes;
    throw Object.assign(new Error(`The bucket answered ${response.status} to ${method} ${key}`), { code: 'BUCKET' });
  }
  return {
    put: async (key, bytes) => void (await send('PUT', key, bytes)),
    get: (key) => send('GET', key),
    remove: async (key) => void (await send('DELETE', key)),
  };
}
