import type { Input } from '@dms/domain/core';
import { networkWindow, type networkRoutes, type ProductFlow } from '@dms/domain/network';
import { sql } from 'kysely';
import type { Reader } from '../../platform/commands';
import { matches } from '../../platform/database';
import { pageByRank, salesParts } from '../reports';
import { findHead, sellersIn } from './branch';
import { soldBy } from './cover';

const piecesTo = (tier: string) =>
  sql`coalesce(sum(pieces) filter (where tier = ${sql.lit(tier)}), 0) as ${sql.ref(tier)}`;

export async function listFlow(reader: Reader, input: Input<typeof networkRoutes.flow>) {
  const head = await findHead(reader, input.orgId);
  const parts =
    head.type === 'company'
      ? salesParts(reader, 'products', networkWindow(reader.today))
      : soldBy(reader, sellersIn(reader, head).select('seller.id'));
  // The two primary steps move the same goods, so the larger stands for what went in.
  const piledUp = sql`(case when "superStockist" > distributor then "superStockist" else distributor end - retailer)`;
  const rows = sql<ProductFlow>`
    select id, name, sku, "caseSize", "superStockist", distributor, retailer,
      ${piledUp} as "piledUp", ${piledUp} * "basePrice" as "piledUpValue"
    from (
      select member, ${piecesTo('superStockist')}, ${piecesTo('distributor')}, ${piecesTo('retailer')}
      from ${parts} parts group by member
    ) flow join products on id = member where ${matches(input.q, ['name', 'sku'])}`;
  return pageByRank(reader.db, rows, ['piledUpValue'], input);
}
