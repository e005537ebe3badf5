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
    'Reserved lies between 0 and on hand',
    `select ${item} from "stockItems" where reserved not between 0 and "onHand"`,
  ),
];
