import { found } from '@dms/domain/core';
import { uploadRoutes } from '@dms/domain/uploads';
import { Download, storedDownload, type Caller } from '../../platform/commands';
import type { Row } from '../../platform/database';
import { actsAs, allowOnly } from '../access';

function mayRead(caller: Caller, { userId, orgId, readers }: Row<'uploads'>): boolean {
  if (userId === caller.userId) return true;
  if (!readers) return false;
  if (caller.role === 'admin') return true;
  const { who } = readers;
  if (caller.kycStatus !== 'Approved' && orgId !== caller.orgId) return false;
  return who === 'everyone' || (who.orgIds.some((id) => actsAs(caller, id)) && !(who.ownersOnly && caller.staff));
}

export const downloadUpload = storedDownload(uploadRoutes.download, async ({ services, caller }, { id }) => {
  const { database, files } = services;
  const file = found(await database.reader.selectFrom('uploads').selectAll().where('id', '=', id).executeTakeFirst());
  allowOnly(mayRead(caller, file));
  return new Download(file.name, file.contentType, await files.get(id));
});
