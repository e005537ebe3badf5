import Sqlite from 'better-sqlite3';
import type { FileStore } from '../platform/files';
import { OperatorError } from '../platform/operator-error';

/**
 * A backup is one SQLite database, whichever engine it came from, with the uploaded files in one more table.
 * That table is made last, so a backup that was cut short is not taken for one.
 */
const FILES = 'backedUpFiles';

const uploadIds = (backup: Sqlite.Database) => backup.prepare<[], string>('select id from uploads').pluck().all();

export async function packFiles(file: string, files: FileStore): Promise<number> {
  const backup = new Sqlite(file);
  try {
    backup.pragma('journal_mode = delete');
    // A file that no record holds belongs to a form not yet saved, and the server may clear it at any moment.
    backup.exec(
      `begin; delete from uploads where uses = 0; create table ${FILES} (id text primary key, bytes blob not null)`,
    );
    const insert = backup.prepare(`insert into ${FILES} values (?, ?)`);
    const ids = uploadIds(backup);
    for (const id of ids) insert.run(id, await files.get(id));
    backup.exec('commit');
    return ids.length;
  } finally {
    backup.close();
  }
}

/** Puts the files in a store, and leaves `file` a plain database. */
export async function unpackFiles(file: string, files: FileStore): Promise<void> {
  const backup = new Sqlite(file);
  try {
    const read = backup.prepare<[string], Buffer>(`select bytes from ${FILES} where id = ?`).pluck();
    for (const id of uploadIds(backup)) await files.put(id, read.get(id) as Buffer);
    backup.exec(`drop table ${FILES}`);
  } finally {
    backup.close();
  }
}

export function checkBackup(file: string): void {
  let backup: Sqlite.Database | undefined;
  try {
    backup = new Sqlite(file, { readonly: true, fileMustExist: true });
    backup.prepare(`select 1 from ${FILES}`);
    if (backup.pragma('integrity_check', { simple: true }) !== 'ok') throw new Error('it is damaged');
  } catch (error) {
    throw new OperatorError(`${file} is not a whole backup made by "b2b-dms backup": ${(error as Error).message}`);
  } finally {
    backup?.close();
  }
}
