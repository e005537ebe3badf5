import { auditRoutes, type AuditEntry } from '@dms/domain/audit';
import { phrase, type Language, type Route } from '@dms/domain/core';
import {
  action,
  listExport,
  readerFor,
  type Caller,
  type ExportColumn,
  type Feature,
  type Reader,
  type Services,
} from '../../platform/commands';
import { deedsOf } from './deeds';
import { listAudit, type Query } from './read-audit';

const columns: ExportColumn<AuditEntry>[] = [
  { header: phrase('When', 'कब'), kind: 'instant', value: (entry) => entry.at },
  { header: phrase('What', 'क्या'), kind: 'text', value: (entry) => entry.text },
  { header: phrase('Record', 'रिकॉर्ड'), kind: 'text', value: (entry) => entry.label },
  { header: phrase('Who', 'किसने'), kind: 'text', value: (entry) => entry.byName },
  { header: phrase('Organisation', 'संस्था'), kind: 'text', value: (entry) => entry.byOrgName },
  {
    header: phrase('Details', 'विवरण'),
    kind: 'text',
    value: ({ details }) => details.map(({ label, value }) => `${label}: ${value}`).join('; '),
  },
];

export function audit(routes: Route[]): Feature {
  const deeds = deedsOf(routes);
  const list = (reader: Reader, query: Query) => listAudit(deeds, reader, query);
  const search = {
    name: 'search the audit log',
    run: (services: Services, { caller, language, query }: { caller: Caller; language: Language; query: Query }) =>
      list(readerFor(services, caller, language), query),
  };
  return {
    endpoints: [
      // Every command writes here, so the log has few indexes. A search may read far back, and so runs in the background.
      action(auditRoutes.list, ({ services, caller, language }, query) => {
        const { q, userId, recordId } = query;
        const request = { caller, language, query };
        return q || userId || recordId ? services.inBackground(search, request) : search.run(services, request);
      }),
    ],
    tasks: [search],
    listExports: [listExport('audit', auditRoutes.list, list, columns)],
  };
}
