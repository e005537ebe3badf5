import { instant, json, nullable, table, text } from '../../platform/database/table';

export const platformTables = {
  idempotencyKeys: table(
    { userId: text, key: text, fingerprint: text, answer: json<unknown>(), at: instant },
    { key: ['userId', 'key'], indexes: [{ on: ['at'] }], wide: true },
  ),
  auditEntries: table(
    {
      id: text,
      at: instant,
      userId: text,
      /** The route, such as `POST /orders/:id/approve`. */
      action: text,
      recordId: nullable(text),
      label: nullable(text),
      sellerOrgId: text,
      buyerOrgId: nullable(text),
      input: json<unknown>(),
    },
    {
      key: ['at', 'id'],
      indexes: [{ on: ['sellerOrgId', 'at', 'id'] }, { on: ['buyerOrgId', 'at', 'id'] }],
      wide: true,
    },
  ),
  jobRuns: table({ name: text, doneSlot: text, leasedUntil: instant }, { key: ['name'] }),
};
