import type { ImportChoices, ImportKind, ImportStage } from '@dms/domain/imports';
import { instant, int, json, oneOf, table, text } from '../../platform/database/table';

export const sheetTables = {
  /** A file on its way in. Its rows are in the file store, under its id. */
  imports: table({
    id: text,
    userId: text,
    kind: oneOf<ImportKind>(),
    fileName: text,
    /** Those of the latest preview. */
    choices: json<ImportChoices>(),
    stage: oneOf<ImportStage>(),
    done: int,
    total: int,
    createdAt: instant,
  }),
};
