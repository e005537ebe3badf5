import { fieldsOf, importRoutes, mayImport } from '@dms/domain/imports';
import { query, download, type Feature } from '../../platform/commands';
import { allowOnly } from '../access';
import { sheetDownload } from '../sheets';
import { readFirstRun } from './first-run';
import { cellKindOf, masterExports } from './master-exports';
import { clearOldImports, findImport, uploadEndpoints } from './uploaded';

export { headersOf, readSheet } from './files';
export { checkSheet, prepareToApply, type Checked } from './run-import';

const template = download(importRoutes.template, ({ caller, language }, { kind, format }) => {
  allowOnly(mayImport(caller, kind));
  const columns = Object.entries(fieldsOf(kind))
    .filter(([name]) => name !== 'id' && (name !== 'holder' || caller.role === 'admin'))
    .map(([, { label, type }]) => ({ header: label[language].toLowerCase(), kind: cellKindOf(type) }));
  return sheetDownload(`${kind}-template`, format, columns, []);
});

export const imports: Feature = {
  endpoints: [
    template,
    ...uploadEndpoints,
    query(importRoutes.progress, findImport),
    query(importRoutes.firstRun, readFirstRun),
  ],
  jobs: [clearOldImports],
  listExports: masterExports,
};
