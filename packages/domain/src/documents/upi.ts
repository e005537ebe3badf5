import { formatDecimal } from '../core';

interface UpiRequest {
  upiId: string;
  payeeName: string;
  amount: number;
  /** The bill's number, which the payee then sees beside the money. */
  reference: string;
}

/** The link that a UPI app opens, or reads from a QR code, with the payment filled in. */
export function upiLink({ upiId, payeeName, amount, reference }: UpiRequest): string {
  const fields = { pa: upiId, pn: payeeName, am: formatDecimal(amount), cu: 'INR', tr: reference, tn: reference };
  // Some apps do not decode the "@" of an address.
  const query = Object.entries(fields).map(
    ([name, value]) => `${name}=${encodeURIComponent(value).replace('%40', '@')}`,
  );
  return `upi://pay?${query.join('&')}`;
}
