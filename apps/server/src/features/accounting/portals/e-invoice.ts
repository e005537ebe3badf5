import { gstUnitOf, MAX_E_INVOICE_LINES, portalRefusals } from '@dms/domain/accounting';
import { share, type Refusal } from '@dms/domain/core';
import { amountOf, taxOf, type Taxes } from '@dms/domain/pricing';
import { correctedBill, isUnderGst, supplyOf, type TaxDocument, type TaxLine } from '../../documents';
import { particularsOf, portalDate, portalText, rupeesOf, type Filing, type PortalParty } from './particulars';

/** Why the portal takes no e-invoice for a document, if it takes none. */
export function whyNoEInvoice(document: Pick<TaxDocument, 'kind'> & Taxes, buyerGstin: string | null): Refusal | null {
  if (!isUnderGst(document) || taxOf(document) === 0) return portalRefusals.carriesNoGst();
  return buyerGstin ? null : portalRefusals.buyerUnregistered();
}

const partyDetails = (Gstin: string | null, { name, line1, line2, city, pin, stateCode }: PortalParty) => ({
  Gstin,
  LglNm: name,
  Addr1: line1,
  ...(line2.length >= 3 && { Addr2: line2 }),
  Loc: city,
  Pin: pin,
  Stcd: stateCode,
});

/** A line has room for one batch, with a name of 3 to 20 characters. */
function batchDetails({ batches }: TaxLine) {
  const [batch, another] = batches ?? [];
  if (!batch || another || batch.batchNo.length < 3 || batch.batchNo.length > 20) return {};
  return { BchDtls: { Nm: portalText(batch.batchNo, 20), ...(batch.expiry && { ExpDt: portalDate(batch.expiry) }) } };
}

const item = (line: TaxLine, index: number) => ({
  SlNo: String(index + 1),
  ...(line.name.length >= 3 && { PrdDesc: portalText(line.name, 300) }),
  IsServc: 'N',
  HsnCd: line.hsn,
  Qty: line.qty,
  FreeQty: line.freeQty,
  Unit: gstUnitOf(line.unit).code,
  // A credited piece is worth its share of the line, which the portal takes to three decimals.
  UnitPrice: line.price === null ? share(line.taxable, 10, line.qty) / 1_000 : rupeesOf(line.price),
  TotAmt: rupeesOf(line.taxable + line.discount),
  Discount: rupeesOf(line.discount),
  AssAmt: rupeesOf(line.taxable),
  GstRt: line.taxRateBps / 100,
  CgstAmt: rupeesOf(line.cgst),
  SgstAmt: rupeesOf(line.sgst),
  IgstAmt: rupeesOf(line.igst),
  TotItemVal: rupeesOf(amountOf(line)),
  ...batchDetails(line),
});

/** INV-01 version 1.1, in the list that the portal's upload takes. */
export function eInvoiceJson(filing: Filing) {
  const { document } = filing;
  const { kind, lines } = document;
  const original = correctedBill(document);
  const { buyerGstin, placeOfSupply } = supplyOf(document);
  const refusal = whyNoEInvoice(document, buyerGstin);
  if (refusal) throw refusal;
  if (lines.length > MAX_E_INVOICE_LINES) throw portalRefusals.tooManyLines(MAX_E_INVOICE_LINES, lines.length);
  const { seller, buyer, number } = particularsOf(filing);
  return [
    {
      Version: '1.1',
      TranDtls: { TaxSch: 'GST', SupTyp: 'B2B', RegRev: 'N', IgstOnIntra: 'N' },
      DocDtls: {
        Typ: kind === 'sale' ? 'INV' : kind === 'debitNote' ? 'DBN' : 'CRN',
        No: number,
        Dt: portalDate(document.date),
      },
      SellerDtls: partyDetails(seller.gstin, seller),
      BuyerDtls: { ...partyDetails(buyerGstin, buyer), Pos: placeOfSupply },
      ItemList: lines.map(item),
      ValDtls: {
        AssVal: rupeesOf(document.taxable),
        CgstVal: rupeesOf(document.cgst),
        SgstVal: rupeesOf(document.sgst),
        IgstVal: rupeesOf(document.igst),
        TotInvVal: rupeesOf(document.amount),
      },
      ...(original && {
        RefDtls: { PrecDocDtls: [{ InvNo: original.number.toUpperCase(), InvDt: portalDate(original.date) }] },
      }),
    },
  ];
}
