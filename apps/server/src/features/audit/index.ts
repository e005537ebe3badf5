import { auditRoutes } from '@dms/domain/audit';
import { phrase } from '@dms/domain/core';
import { action, listExport, type Feature } from '../../platform/commands';
import { listAudit, readAudit, searchAudit } from './read-audit';

export const audit: Feature = {
  endpoints: [action(auditRoutes.list, readAudit)],
  tasks: [searchAudit],
  listExports: [
    listExport('audit', auditRoutes.list, listAudit, [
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
    ]),
  ],
};
