import { isDeepStrictEqual } from 'node:util';
import { DAY_MS, found } from '@dms/domain/core';
import { fileUrlOf, uploadRefusals, type Upload } from '@dms/domain/uploads';
import { sql } from 'kysely';
import type { Command, Services } from '../../platform/commands';
import type { Readers } from '../../schema/format-1/uploads';
import { actsAs, allowOnly } from '../access';

/** Gives a file of the caller's to a record. The first record settles who may read it, so that a second cannot widen that. */
export async function attachUpload(
  tx: Command,
  id: string,
  who: Readers,
  { pictureOnly = false } = {},
): Promise<Upload> {
  await tx.db.lock('uploads', [id]);
  const file = found(await tx.db.selectFrom('uploads').selectAll().where('id', '=', id).executeTakeFirst());
  allowOnly(actsAs(tx.caller, file.orgId) && (file.readers !== null || file.userId === tx.caller.userId));
  if (pictureOnly && file.contentType === 'application/pdf') throw uploadRefusals.notAPicture();
  if (file.readers && !isDeepStrictEqual(file.readers.who, who)) throw uploadRefusals.fileInUse();
  await tx.db.updateRows('uploads', ['id'], [{ id, readers: { who }, uses: file.uses + 1 }]);
  return { id, fileUrl: fileUrlOf(id), name: file.name, contentType: file.contentType, size: file.size };
}

/** A record lets go of a file. One that no record holds is cleared. */
export async function releaseUpload(tx: Command, id: string): Promise<void> {
  await tx.db
    .updateTable('uploads')
    .set((eb) => ({ uses: eb('uses', '-', 1) }))
    .where('id', '=', id)
    .execute();
}

/** One file to a transaction, which holds its row until the bytes are gone: a crash leaves work to repeat, not litter. */
export async function clearUnattachedUploads({ database, files, clock }: Services): Promise<void> {
  const stale = await database.reader
    .selectFrom('uploads')
    .select('id')
    .where('uses', '=', sql.lit(0))
    .where('createdAt', '<', new Date(clock().getTime() - DAY_MS).toISOString())
    .execute();
  for (const { id } of stale) {
    await database.write(async (db) => {
      const gone = await db.deleteFrom('uploads').where('id', '=', id).where('uses', '=', 0).returning('id').execute();
      if (gone.length > 0) await files.remove(id);
    });
  }
}
