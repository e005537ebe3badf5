import type { PartnerType } from '@dms/domain/core';
import type { SchemeType, Slab } from '@dms/domain/pricing';
import { initially, instant, int, json, nullable, oneOf, table, text } from '../../platform/database/table';

export const schemeTables = {
  schemes: table(
    {
      id: text,
      /** A new id at each edit, so that the terms can be cached under it. */
      revision: text,
      name: text,
      type: oneOf<SchemeType>(),
      startAt: instant,
      endAt: instant,
      budget: nullable(int),
      /** Counts only the orders placed while it had a budget, since they must queue to change it. */
      budgetUsed: initially<number>(0, int),
      slabs: json<Slab[]>(),
      orgTypes: json<PartnerType[]>(),
      /** Null for everywhere. */
      territories: nullable(json<string[]>()),
      productIds: json<string[]>(),
    },
    { indexes: [{ on: ['endAt'] }], checks: ['"budgetUsed" >= 0', '"budgetUsed" <= budget'], wide: true },
  ),
  /** What each scheme has given each buyer: billed, less credited back. */
  schemeCosts: table({ schemeId: text, buyerOrgId: text, cost: int }, { key: ['schemeId', 'buyerOrgId'] }),
};
