import * as z from 'zod';
import { field, listQuery, pageOf, route, who } from '../core';

const auditEntry = z.object({
  id: z.string(),
  at: z.string(),
  /** The route that was called. */
  action: z.string(),
  /** The same in plain words. */
  text: z.string(),
  recordId: z.string().nullable(),
  label: z.string().nullable(),
  byName: z.string(),
  byOrgName: z.string().nullable(),
  /** What was entered. The other party to a trade sees who did what and when, but not this. */
  details: z.array(z.object({ label: z.string(), value: z.string() })),
});
export type AuditEntry = z.infer<typeof auditEntry>;

export const auditRoutes = {
  list: route({
    method: 'GET',
    path: '/audit',
    summary: "Who did what, newest first: to a partner's own records, or to all for the admin",
    roles: who.traders,
    ownerOnly: true,
    input: listQuery({
      orgId: field.id.optional(),
      userId: field.id.optional(),
      recordId: field.id.optional(),
      from: field.date.optional(),
      to: field.date.optional(),
    }),
    output: pageOf(auditEntry),
  }),
};
