import { never, sumsAgree } from '../../platform/commands';

const item = '"orgId", "productId"';
const batch = `${item}, "batchNo"`;

export const stockChecks = [
  ...[
    ['"onHand"', 'qty', 'On hand'],
    ['unsaleable', '"unsaleableQty"', 'Unsaleable stock'],
  ].flatMap(([held, moved, name]) => [
    sumsAgree(
      `${name} in each batch equals the sum of its ledger`,
      batch,
      `select ${batch}, ${held} as amount from "stockBatches"`,
      `select ${batch}, ${moved} as amount from "stockEntries"`,
    ),
    sumsAgree(
      `${name} equals the sum of its batches`,
      item,
      `select ${item}, ${held} as amount from "stockItems"`,
      `select ${item}, ${held} as amount from "stockBatches"`,
    ),
  ]),
  sumsAgree(
    "Reserved equals the sum of the orders' reservations",
    item,
    `select ${item}, reserved as amount from "stockItems"`,
    `select ${item}, pieces as amount from reservations`,
  ),
  never(
    'Every named batch in stock is on record',
    `select ${batch} from "stockBatches" left join batches using ("productId", "batchNo")
     where "batchNo" != '' and batches."productId" is null`,
  ),
  never(
    'No recalled batch is on hand',
    `select ${batch} from "stockBatches" join batches using ("productId", "batchNo")
     where "recalledAt" is not null and "onHand" > 0`,
  ),
  never(
    'Each stock item knows the earliest expiry that it has on hand',
    `select ${item} from "stockItems" left join (
       select ${item}, min(expiry) as earliest from "stockBatches" join batches using ("productId", "batchNo")
       where "onHand" > 0 group by ${item}
     ) dated using (${item})
     where coalesce("nextExpiry", '') != coalesce(earliest, '')`,
  ),
  never(
    'Reserved lies between 0 and on hand',
    `select ${item} from "stockItems" where reserved not between 0 and "onHand"`,
  ),
];
