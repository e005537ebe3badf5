import { formatCount, phrase, refusals } from '../core';
import { importLimits } from './imports';

const megabytes = (bytes: number) => `${bytes / 1024 / 1024} MB`;

export const importRefusals = {
  ...refusals(413, {
    sheetTooLarge: (limit = megabytes(importLimits.fileBytes)) =>
      phrase(`The limit is ${limit}. Split the file`, `सीमा ${limit} है। फ़ाइल को बाँटें`),
    unpacksTooLarge: (limit = megabytes(importLimits.unpackedBytes)) =>
      phrase(`The file unpacks to more than the limit of ${limit}`, `खुलने पर फ़ाइल ${limit} की सीमा से बड़ी है`),
  }),
  ...refusals(400, {
    tooManyRows: (limit: number) =>
      phrase(
        `The limit is ${formatCount(limit)} rows. Split the file`,
        `सीमा ${formatCount(limit)} पंक्तियों की है। फ़ाइल को बाँटें`,
      ),
    notASheet: () =>
      phrase(
        'This file cannot be read. Save it as XLSX or CSV, without a password',
        'यह फ़ाइल पढ़ी नहीं जा सकी। इसे बिना पासवर्ड के XLSX या CSV में सहेजें',
      ),
    emptySheet: () => phrase('The file has no rows under its headers', 'फ़ाइल में हेडर के नीचे कोई पंक्ति नहीं है'),
    brokenQuotes: (row: number) =>
      phrase(`Row ${row} opens a quotation mark and does not close it`, `पंक्ति ${row} में उद्धरण चिह्न खुला रह गया है`),
  }),
  ...refusals(409, {
    rowsRefused: (count: number) =>
      phrase(
        `Nothing was imported. Rows refused: ${formatCount(count)}`,
        `कुछ इम्पोर्ट नहीं हुआ। अस्वीकृत पंक्तियाँ: ${formatCount(count)}`,
      ),
    changedMeanwhile: () =>
      phrase(
        'These records changed while the file was being checked. Nothing was imported. Try again',
        'फ़ाइल की जाँच के दौरान ये रिकॉर्ड बदल गए। कुछ इम्पोर्ट नहीं हुआ। फिर कोशिश करें',
      ),
    orderGoesToCart: () =>
      phrase('An order goes into the cart, and is placed from there', 'ऑर्डर कार्ट में जाता है और वहीं से दिया जाता है'),
  }),
};

/** Why a row is refused, where a cell reads well and still cannot be used. */
export const rowProblems = {
  required: phrase('This is required', 'यह ज़रूरी है'),
  moreCellsThanHeaders: phrase(
    'The row has more cells than there are headers. Put quotation marks around text or numbers with a comma',
    'पंक्ति में हेडर से ज़्यादा खाने हैं। कॉमा वाले पाठ या संख्या को उद्धरण चिह्नों में रखें',
  ),
  repeats: (row: number) => phrase(`Row ${row} has this too`, `यह पंक्ति ${row} में भी है`),
  unknown: (text: string) => phrase(`${text} is not on record`, `${text} रिकॉर्ड में नहीं है`),
  severalProducts: (name: string) =>
    phrase(`Several products are named ${name}. Give the SKU`, `${name} नाम के कई उत्पाद हैं। SKU लिखें`),
  severalPartners: (name: string) =>
    phrase(
      `${name} fits several partners. Give the GSTIN, phone or user ID instead`,
      `${name} से कई पार्टनर मिलते हैं। इसकी जगह GSTIN, फ़ोन या यूज़र आईडी लिखें`,
    ),
  listedAboveMrp: phrase(
    "A tier's or a buyer's price would be above this MRP. Lower it first",
    'किसी स्तर या ख़रीदार का दाम इस MRP से ज़्यादा हो जाएगा। पहले उसे घटाएँ',
  ),
  notOnSale: (name: string) => phrase(`${name} is not on sale`, `${name} बिक्री में नहीं है`),
  notAPartnerType: phrase(
    'Write super stockist, distributor, retailer or sales rep',
    'सुपर स्टॉकिस्ट, डिस्ट्रीब्यूटर, रिटेलर या सेल्स प्रतिनिधि लिखें',
  ),
  notWeekdays: phrase('Write weekdays, such as Mon, Thu', 'हफ़्ते के दिन लिखें, जैसे सोम, गुरु'),
  onlyShopsHaveBeats: phrase('Only a retailer is visited on a beat', 'बीट पर केवल रिटेलर होते हैं'),
  notAState: (text: string) => phrase(`${text} is not a state or its code`, `${text} कोई राज्य या उसका कोड नहीं है`),
  changeOnItsPage: phrase(
    "This differs from the record. Change it on the partner's page",
    'यह रिकॉर्ड से अलग है। इसे पार्टनर के पेज पर बदलें',
  ),
  changeUnderUsers: phrase('This differs from the record. Change it under Users', 'यह रिकॉर्ड से अलग है। इसे यूज़र में बदलें'),
  stockHasMoved: (onHand: number) =>
    phrase(
      `This stock is already in use, with ${onHand} on hand. Correct it with a stock count`,
      `यह स्टॉक पहले से चल रहा है और ${onHand} नग हाथ में हैं। इसे गिनती से सुधारें`,
    ),
  otherAmount: (amount: string) =>
    phrase(`This bill is already entered, for ${amount}`, `यह बिल पहले से ${amount} का दर्ज है`),
  inTheFuture: phrase('This date is in the future', 'यह तारीख़ आगे की है'),
  dueBeforeDate: phrase("This is before the bill's date", 'यह बिल की तारीख़ से पहले है'),
};

export const importNotes = {
  onlySheet: (name: string) => phrase(`Only the sheet "${name}" is read`, `केवल "${name}" शीट पढ़ी गई है`),
  skipped: (rows: string) =>
    phrase(`Passed over as totals, headings or notes: row ${rows}`, `जोड़, शीर्षक या टिप्पणी मानकर छोड़ी गई: पंक्ति ${rows}`),
  namesRepeat: (count: number) =>
    phrase(
      `${formatCount(count)} rows repeat an earlier name. Each is a product of its own`,
      `${formatCount(count)} पंक्तियों में पहले आया नाम दोहराया गया है। हर एक अलग उत्पाद है`,
    ),
  partAddresses: phrase(
    'Some addresses lack a street, city or PIN code, and are left out',
    'कुछ पतों में गली, शहर या पिन कोड नहीं है, इसलिए वे छोड़े गए हैं',
  ),
  stockOf: (name: string) =>
    phrase(`Rows that name no partner are the stock of ${name}`, `जिन पंक्तियों में पार्टनर नहीं है, वे ${name} का स्टॉक हैं`),
  logins: (count: number) =>
    phrase(`Logins to be issued: ${formatCount(count)}`, `जारी होने वाले लॉगिन: ${formatCount(count)}`),
  balancesTotal: (amount: string) => phrase(`The new balances add up to ${amount}`, `नए बकाया का जोड़ ${amount} है`),
};
