import { formatDate, formatRupees, phrase, refusals } from '../core';

export const stockRefusals = refusals(409, {
  notEnoughStock: (name: string, available: number) =>
    available === 0
      ? phrase(`${name} is out of stock`, `${name} स्टॉक में नहीं है`)
      : phrase(`Only ${available} of ${name} available`, `${name} के केवल ${available} नग उपलब्ध हैं`),
  belowZero: (name: string, onHand: number) =>
    phrase(`Only ${onHand} of ${name} on hand`, `${name} के केवल ${onHand} नग स्टॉक में हैं`),
  notThatManyUnsaleable: (name: string, unsaleable: number) =>
    phrase(`Only ${unsaleable} of ${name} are unsaleable`, `${name} के केवल ${unsaleable} नग बिकने लायक़ नहीं हैं`),
  batchNeeded: (name: string) => phrase(`${name} needs a batch number`, `${name} के लिए बैच नंबर चाहिए`),
  otherExpiry: (batchNo: string, expiry: string) =>
    phrase(
      `Batch ${batchNo} is on record as expiring on ${formatDate(expiry)}`,
      `रिकॉर्ड में बैच ${batchNo} की एक्सपायरी ${formatDate(expiry, 'hi')} है`,
    ),
  otherMrp: (batchNo: string, mrp: number) =>
    phrase(
      `Batch ${batchNo} is on record with an MRP of ${formatRupees(mrp)}`,
      `रिकॉर्ड में बैच ${batchNo} का MRP ${formatRupees(mrp)} है`,
    ),
  batchOnRecord: (batchNo: string) =>
    phrase(
      `Batch ${batchNo} is on record without this. The company admin can correct the batch`,
      `बैच ${batchNo} इसके बिना दर्ज है। कंपनी एडमिन बैच सुधार सकते हैं`,
    ),
  batchesDoNotAddUp: (qty: number) =>
    phrase(`The batches must add up to ${qty} pieces`, `बैचों का जोड़ ${qty} नग होना चाहिए`),
  aboveBatchMrp: (batchNo: string, mrp: number) =>
    phrase(
      `The price with tax is above batch ${batchNo}'s MRP of ${formatRupees(mrp)}`,
      `कर सहित दाम बैच ${batchNo} के MRP ${formatRupees(mrp)} से ज़्यादा है`,
    ),
  countedTwice: () => phrase('This batch is counted twice', 'यह बैच दो बार गिना गया है'),
});
