import type { Address } from '@dms/domain/core';
import type { KycDocument } from '@dms/domain/kyc';
import { bool, idOf, instant, int, json, nullable, table, text } from '../../platform/database/table';

export const kycTables = {
  /** Made by the first submission or decision. The status is the organisation's, since every request reads it. */
  kycRecords: table(
    {
      orgId: idOf('orgs'),
      businessName: text,
      taxId: nullable(text),
      address: nullable(json<Address>()),
      docs: json<KycDocument[]>(),
      reason: nullable(text),
      onPaper: bool,
      version: int,
      updatedAt: instant,
    },
    { key: ['orgId'], wide: true },
  ),
};
