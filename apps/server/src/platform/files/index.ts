import { join } from 'node:path';
import type { Settings } from '../settings';
import { diskStore } from './disk-store';
import type { FileStore } from './file-store';

export type { FileStore };
export { commandScanner, type Scanner } from './scanner';

export const openFiles = async ({ bucket, dataDir }: Settings): Promise<FileStore> =>
  bucket ? (await import('./bucket-store')).bucketStore(bucket) : diskStore(join(dataDir, 'files'));
