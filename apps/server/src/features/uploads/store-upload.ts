import { DAY_MS, Refusal } from '@dms/domain/core';
import {
  fileUrlOf,
  uploadRefusals,
  uploadRoutes,
  UPLOADS_PER_DAY,
  uploadTypes,
  type Upload,
} from '@dms/domain/uploads';
import { fileTypeFromBuffer } from 'file-type';
import { action, command, type Command } from '../../platform/commands';
import { newId } from '../../platform/ids';

async function judgeByContent(bytes: Buffer) {
  const kind = await fileTypeFromBuffer(bytes).catch(() => undefined);
  const contentType = uploadTypes.find((type) => type === kind?.mime);
  if (!kind || !contentType) throw uploadRefusals.wrongFileType();
  return { contentType, extension: kind.ext };
}

async function keepWithinAllowance({ db, caller, now }: Command): Promise<void> {
  if (caller.role === 'admin') return;
  await db.lockName(`uploads:${caller.orgId}`);
  const { sent } = await db
    .selectFrom('uploads')
    .select((eb) => eb.fn.countAll<number>().as('sent'))
    .where('orgId', '=', caller.orgId)
    .where('createdAt', '>', new Date(Date.parse(now) - DAY_MS).toISOString())
    .executeTakeFirstOrThrow();
  if (sent >= UPLOADS_PER_DAY) throw uploadRefusals.tooManyUploads();
}

async function register(tx: Command, file: Omit<Upload, 'fileUrl'>): Promise<Upload> {
  const { orgId, userId } = tx.caller;
  await keepWithinAllowance(tx);
  await tx.db.insertRows('uploads', [{ ...file, orgId, userId, readers: null, uses: 0, createdAt: tx.now }]);
  tx.concerns({ id: file.id, label: file.name });
  return { ...file, fileUrl: fileUrlOf(file.id) };
}

/** The bytes are durable before the row names them, and are taken back after a refusal or a repeat. */
export const storeUpload = action(uploadRoutes.create, async (call, input) => {
  const { services, bytes = Buffer.alloc(0) } = call;
  const { contentType, extension } = await judgeByContent(bytes);
  if ((await services.scan?.(bytes)) === 'infected') throw uploadRefusals.infected();
  // A download is saved under this name, so its ending must tell the truth.
  const name = `${input.name?.replace(/\.\w{1,5}$/, '') || 'file'}.${extension}`;
  const id = newId();
  await services.files.put(id, bytes);
  const stored = await command(uploadRoutes.create, (tx) => register(tx, { id, name, contentType, size: bytes.length }))
    .run(call, input)
    .catch(async (error: unknown) => {
      if (error instanceof Refusal) await services.files.remove(id);
      throw error;
    });
  if (stored.id !== id) await services.files.remove(id);
  return stored;
});
