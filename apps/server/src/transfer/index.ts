import { constants, existsSync } from 'node:fs';
import { chmod, copyFile, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { sql } from 'kysely';
import { openFiles } from '../platform/files';
import { sync } from '../platform/files/sync';
import { OperatorError } from '../platform/operator-error';
import type { Settings } from '../platform/settings';
import { checkBackup, packFiles, unpackFiles } from './backup-file';
import { copyCompany, refuseIfEmpty, refuseIfInUse, withDatabase } from './copy-company';

/** Lends a private file in `folder`, so that work which fails halfway leaves nothing that looks finished. */
async function withScratchFile<Result>(folder: string, work: (file: string) => Promise<Result>): Promise<Result> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const scratch = await mkdtemp(join(folder, '.unfinished-'));
  return work(join(scratch, 'dms.sqlite')).finally(() => rm(scratch, { recursive: true }));
}

async function publish(scratch: string, file: string): Promise<void> {
  await chmod(scratch, 0o600);
  await sync(scratch);
  await rename(scratch, file);
  await sync(dirname(file));
}

/** Writes one moment of the database, and its files, while servers go on trading. */
export async function backUp(settings: Settings, path: string): Promise<string> {
  const file = resolve(path);
  if (existsSync(file)) throw new OperatorError(`${file} exists. Name a new file.`);
  return withScratchFile(dirname(file), async (sqliteFile) => {
    await withDatabase(settings, async (database) => {
      await refuseIfEmpty(database.reader);
      if (settings.databaseUrl) await copyCompany(database, { sqliteFile });
      else await sql`vacuum into ${sqliteFile}`.execute(database.reader);
    });
    const fileCount = await packFiles(sqliteFile, await openFiles(settings));
    await publish(sqliteFile, file);
    return `Backed up the database and ${fileCount} uploaded files to ${file}`;
  });
}

export async function restore(settings: Settings, file: string): Promise<string> {
  checkBackup(file);
  const { databaseUrl, sqliteFile: live } = settings;
  if (databaseUrl || existsSync(live)) await withDatabase(settings, ({ reader }) => refuseIfInUse(reader));
  await withScratchFile(settings.dataDir, async (sqliteFile) => {
    await copyFile(file, sqliteFile, constants.COPYFILE_FICLONE);
    await chmod(sqliteFile, 0o600);
    // Opening it first brings an older backup to this format, and refuses a newer one.
    await withDatabase({ sqliteFile }, ({ reader }) => refuseIfEmpty(reader));
    await unpackFiles(sqliteFile, await openFiles(settings));
    if (databaseUrl || existsSync(live)) await withDatabase({ sqliteFile }, (backup) => copyCompany(backup, settings));
    else await publish(sqliteFile, live);
  });
  return `Restored ${file}`;
}

/** Copies the SQLite company and, if a bucket is set, its files. The SQLite file is then set aside, not deleted. */
export async function moveToPostgres(settings: Settings, databaseUrl: string): Promise<string> {
  const { sqliteFile } = settings;
  if (!existsSync(sqliteFile)) throw new OperatorError(`There is no ${sqliteFile}. Check DMS_DATA_DIR.`);
  const keptAs = `${sqliteFile}.moved`;
  await withDatabase({ sqliteFile }, ({ reader }) => refuseIfEmpty(reader));
  // The log goes when the last connection closes, so one that is still here has a server writing to it.
  if (existsSync(`${sqliteFile}-wal`))
    throw new OperatorError('Stop the server first: what it wrote during the move would be left behind.');
  await withDatabase({ sqliteFile }, async (database) => {
    if (settings.bucket) {
      const [disk, bucket] = [await openFiles({ ...settings, bucket: undefined }), await openFiles(settings)];
      for (const { id } of await database.reader.selectFrom('uploads').select('id').execute())
        if (existsSync(join(settings.dataDir, 'files', id))) await bucket.put(id, await disk.get(id));
    }
    await copyCompany(database, { sqliteFile, databaseUrl });
  });
  await rename(sqliteFile, keptAs);
  return `Moved. Set DATABASE_URL to that database and start the server. The old one is kept as ${keptAs}`;
}
