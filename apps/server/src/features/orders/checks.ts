import { never, sumsAgree } from '../../platform/commands';

const pair = '"sellerOrgId", "buyerOrgId"';

export const orderChecks = [
  never(
    'No reservation is more than its order has yet to send',
    `select r."orderId", r."productId" from reservations r
     join orders o on o.id = r."orderId"
     left join "orderLines" l on l."orderId" = r."orderId" and l."productId" = r."productId"
     where o.status not in ('Approved', 'PartlyDispatched') or r.pieces > coalesce(l.qty + l."freeQty" - l."sentPieces", 0)`,
  ),
  sumsAgree(
    'Exposure to open orders equals their uninvoiced value',
    pair,
    `select ${pair}, "openOrders" as amount from "tradeAccounts"`,
    `select ${pair}, "openValue" as amount from orders where status in ('Placed', 'Approved', 'PartlyDispatched')`,
  ),
  sumsAgree(
    "An order's total equals the sum of its lines",
    'id',
    'select id, total as amount from orders',
    'select "orderId" as id, qty * price - discount + tax as amount from "orderLines"',
  ),
  never(
    "An order's invoices never bill more pieces or discount than it has",
    `select l."orderId", l."productId" from invoices i
     join "invoiceLines" b on b."invoiceId" = i.id
     join "orderLines" l on l."orderId" = i."orderId" and l."productId" = b."productId"
     where i.kind = 'sale' group by 1, 2
     having sum(b.qty) > max(l.qty) or sum(b."freeQty") > max(l."freeQty") or sum(b.discount) > max(l.discount)`,
  ),
];
