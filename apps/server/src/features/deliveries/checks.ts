import { never, sumsAgree } from '../../platform/commands';

export const deliveryChecks = [
  never(
    'Pieces sent equal pieces received, short, refused and in transit',
    `select l."noteId", l."productId" from "deliveryLines" l join "deliveryNotes" n on n.id = l."noteId"
     where l."receivedQty" + l."shortQty" + l."refusedQty" != case when n.status = 'Dispatched' then 0 else l."sentQty" end`,
  ),
  sumsAgree(
    'Short and refused pieces equal those credited as such',
    '"invoiceId", "productId"',
    `select n."invoiceId", l."productId", l."shortQty" + l."refusedQty" as amount
     from "deliveryLines" l join "deliveryNotes" n on n.id = l."noteId" where l."shortQty" + l."refusedQty" > 0`,
    `select c."invoiceId", l."productId", l.pieces as amount
     from "creditNoteLines" l join "creditNotes" c on c.id = l."creditNoteId" where c.reason in ('shortage', 'refused')`,
  ),
  sumsAgree(
    'Pieces sent on an order equal the sum of its delivery notes',
    '"orderId", "productId"',
    'select "orderId", "productId", "sentPieces" as amount from "orderLines"',
    'select n."orderId", l."productId", l."sentQty" as amount from "deliveryLines" l join "deliveryNotes" n on n.id = l."noteId"',
  ),
];
