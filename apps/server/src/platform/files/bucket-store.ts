import { DeleteObjectCommand, GetObjectCommand, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import type { Settings } from '../settings';
import type { FileStore } from './file-store';

/** An S3-compatible store, which several servers can share. */
export function bucketStore({
  name: Bucket,
  endpoint,
  region,
  credentials,
}: NonNullable<Settings['bucket']>): FileStore {
  const client = new S3Client({
    endpoint,
    region,
    credentials,
    // Stores other than Amazon's seldom have a host name for each bucket, or its newer checksums.
    forcePathStyle: endpoint !== undefined,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 5_000, socketTimeout: 30_000 },
  });
  return {
    put: async (Key, Body) => void (await client.send(new PutObjectCommand({ Bucket, Key, Body }))),
    async get(Key) {
      const { Body } = await client.send(new GetObjectCommand({ Bucket, Key }));
      if (!Body) throw new Error(`The store has no content for ${Key}`);
      return Buffer.from(await Body.transformToByteArray());
    },
    remove: async (Key) => void (await client.send(new DeleteObjectCommand({ Bucket, Key }))),
  };
}
