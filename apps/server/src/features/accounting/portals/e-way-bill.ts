import {
  E_WAY_THRESHOLD_PAISE,
  gstUnitOf,
  MAX_E_WAY_ITEMS,
  portalGaps,
  portalRefusals,
  transportModes,
} from '@dms/domain/accounting';
import { found, sumBy } from '@dms/domain/core';
import { amountOf, piecesOf } from '@dms/domain/pricing';
import { sumValues, supplyOf, type TaxLine, type WithLines } from '../../documents';
import { groupBy } from '../../receivables';
import { particularsOf, portalDate, portalText, rupeesOf, type Filing } from './particulars';

/** The threshold counts tax, but not exempt goods. */
export function eWayBillNeed({ kind, lines }: WithLines) {
  if (kind !== 'sale') return 'none';
  const value = sumBy(lines, (line) => (line.taxRateBps > 0 ? amountOf(line) : 0));
  return value > E_WAY_THRESHOLD_PAISE ? 'needed' : 'optional';
}

/** A long invoice goes by HSN code, rate and unit, to fit the portal's limit. */
function itemsOf(lines: TaxLine[]) {
  const keyOf = ({ productId, hsn, taxRateBps, unit }: TaxLine) =>
    lines.length > MAX_E_WAY_ITEMS ? `${hsn} ${taxRateBps} ${gstUnitOf(unit).code}` : productId;
  const groups = [...groupBy(lines, keyOf).values()];
  if (groups.length > MAX_E_WAY_ITEMS) throw portalRefusals.tooManyLines(MAX_E_WAY_ITEMS, groups.length);
  return groups.map((group) => ({
    ...group[0],
    ...sumValues(group),
    name: portalText(group.length > 1 ? `Goods of HSN ${group[0].hsn}` : group[0].name, 100),
    pieces: sumBy(group, piecesOf),
  }));
}

export function eWayBillJson(filing: Filing) {
  const { document } = filing;
  if (eWayBillNeed(document) === 'none') throw portalRefusals.movesNoGoods();
  const { seller, buyer, number } = particularsOf(filing, document.transport ? [] : [portalGaps.transport()]);
  const transport = found(document.transport);
  const { buyerGstin, interState } = supplyOf(document);
  const items = itemsOf(document.lines);
  const valueByHsn = Array.from(
    groupBy(items, ({ hsn }) => hsn),
    ([hsn, same]) => ({ hsn, ...sumValues(same) }),
  );
  const bill = {
    userGstin: seller.gstin,
    supplyType: 'O',
    subSupplyType: 1,
    docType: items.some(({ taxRateBps }) => taxRateBps > 0) ? 'INV' : 'BIL',
    docNo: number,
    docDate: portalDate(document.date),
    transType: 1,
    fromGstin: seller.gstin,
    fromTrdName: seller.name,
    fromAddr1: seller.line1,
    fromAddr2: seller.line2,
    fromPlace: seller.city,
    fromPincode: seller.pin,
    fromStateCode: Number(seller.stateCode),
    actualFromStateCode: Number(seller.stateCode),
    toGstin: buyerGstin ?? 'URP',
    toTrdName: buyer.name,
    toAddr1: buyer.line1,
    toAddr2: buyer.line2,
    toPlace: buyer.city,
    toPincode: buyer.pin,
    toStateCode: Number(buyer.stateCode),
    actualToStateCode: Number(buyer.stateCode),
    totalValue: rupeesOf(document.taxable),
    cgstValue: rupeesOf(document.cgst),
    sgstValue: rupeesOf(document.sgst),
    igstValue: rupeesOf(document.igst),
    cessValue: 0,
    TotNonAdvolVal: 0,
    OthValue: 0,
    totInvValue: rupeesOf(document.amount),
    mainHsnCode: valueByHsn.sort((a, b) => b.taxable - a.taxable)[0]?.hsn,
    transMode: transportModes.indexOf(transport.mode) + 1,
    transDistance: transport.distanceKm,
    transporterId: transport.transporterId ?? '',
    transporterName: portalText(transport.transporterName ?? '', 100),
    transDocNo: transport.documentNo ?? '',
    transDocDate: portalDate(transport.documentDate ?? ''),
    vehicleNo: (transport.mode === 'road' && transport.vehicleNo) || '',
    vehicleType: 'R',
    itemList: items.map(({ name, hsn, pieces, unit, taxable, taxRateBps }, index) => ({
      itemNo: index + 1,
      productName: name,
      productDesc: name,
      hsnCode: hsn,
      quantity: pieces,
      qtyUnit: gstUnitOf(unit).code,
      taxableAmount: rupeesOf(taxable),
      cgstRate: interState ? 0 : taxRateBps / 200,
      sgstRate: interState ? 0 : taxRateBps / 200,
      igstRate: interState ? taxRateBps / 100 : 0,
      cessRate: 0,
      cessNonAdvol: 0,
    })),
  };
  return { version: '1.0.0621', billLists: [bill] };
}
