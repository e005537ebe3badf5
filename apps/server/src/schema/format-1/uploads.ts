import type { UploadType } from '@dms/domain/uploads';
import { idOf, instant, int, json, nullable, oneOf, table, text } from '../../platform/database/table';

/** Who may download a file, besides the admin: every approved user, or these organisations. */
export type Readers = 'everyone' | { orgIds: string[]; ownersOnly?: true };

export const uploadTables = {
  uploads: table(
    {
      id: text,
      orgId: idOf('orgs'),
      userId: text,
      name: text,
      contentType: oneOf<UploadType>(),
      size: int,
      /** Null until a record attaches it. */
      readers: nullable(json<{ who: Readers }>()),
      /** How many records hold it. */
      uses: int,
      createdAt: instant,
    },
    { indexes: [{ on: ['orgId', 'createdAt'] }, { on: ['createdAt'], where: 'uses = 0' }], checks: ['uses >= 0'] },
  ),
};
