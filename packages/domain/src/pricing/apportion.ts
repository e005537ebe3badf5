import { share, shareFloor } from '../core';
import { schemeCostOf } from './price-order';
import { taxesOn, taxOf, type Taxes } from './tax';

// Each part is a running figure after it minus the running figure before it, so the parts always add up to the whole.

export interface OrderedLine {
  qty: number;
  freeQty: number;
  price: number;
  discount: number;
  freePieceCost: number;
}

export interface Value extends Taxes {
  /** After the discount, before tax. */
  taxable: number;
  schemeCost: number;
}

export interface Billed extends Value {
  qty: number;
  freeQty: number;
  discount: number;
}

export const amountOf = (value: Taxes & { taxable: number }): number => value.taxable + taxOf(value);

export const piecesOf = (line: { qty: number; freeQty: number }): number => line.qty + line.freeQty;

function billedAfter(line: OrderedLine, sentPieces: number, rateBps: number, interState: boolean): Billed {
  const freeQty = shareFloor(sentPieces, line.freeQty, piecesOf(line));
  const qty = sentPieces - freeQty;
  const discount = share(line.discount, qty, line.qty);
  const taxable = qty * line.price - discount;
  const schemeCost = schemeCostOf({ discount, freeQty }, line.freePieceCost);
  return { qty, freeQty, discount, taxable, schemeCost, ...taxesOn(taxable, rateBps, interState) };
}

/** What to bill for sending `pieces` more of an order line, free ones included. */
export function billFor(
  line: OrderedLine,
  sentBefore: number,
  pieces: number,
  rateBps: number,
  interState: boolean,
): Billed {
  const before = billedAfter(line, sentBefore, rateBps, interState);
  const after = billedAfter(line, sentBefore + pieces, rateBps, interState);
  return {
    qty: after.qty - before.qty,
    freeQty: after.freeQty - before.freeQty,
    discount: after.discount - before.discount,
    taxable: after.taxable - before.taxable,
    schemeCost: after.schemeCost - before.schemeCost,
    cgst: after.cgst - before.cgst,
    sgst: after.sgst - before.sgst,
    igst: after.igst - before.igst,
  };
}

/** What to credit for `pieces` more of an invoice line. */
export function creditFor(
  line: Value & { qty: number; freeQty: number },
  creditedBefore: number,
  pieces: number,
): Value {
  const part = (value: number) =>
    share(value, creditedBefore + pieces, piecesOf(line)) - share(value, creditedBefore, piecesOf(line));
  return {
    taxable: part(line.taxable),
    schemeCost: part(line.schemeCost),
    cgst: part(line.cgst),
    sgst: part(line.sgst),
    igst: part(line.igst),
  };
}
