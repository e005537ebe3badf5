import * as z from 'zod';
import { creditDays, email, login, orgTypeNames, territory } from '../accounts';
import { productFields } from '../catalog';
import { field, limits, phrase, who, type Phrase, type Role } from '../core';
import { batchNumber } from '../stock';

export const importKinds = ['products', 'prices', 'partners', 'stock', 'balances', 'order'] as const;
export type ImportKind = (typeof importKinds)[number];

export type CellType = 'text' | 'code' | 'money' | 'percent' | 'count' | 'date' | 'expiry' | 'flag';

export interface ImportField<Value = unknown> {
  /** Its header in templates and exports. */
  label: Phrase;
  type: CellType;
  schema: z.ZodType<Value>;
  /** Other headers that mean it, the surest first. */
  aliases: string[];
}

const column = <Value>(label: Phrase, type: CellType, schema: z.ZodType<Value>, aliases = ''): ImportField<Value> => ({
  label,
  type,
  schema,
  aliases: aliases.split(', ').filter(Boolean),
});

const { shape } = productFields;
const anyName = field.text(254);

const sku = column(
  phrase('SKU', 'SKU'),
  'code',
  shape.sku,
  'sku code, item code, product code, code, stock code, part no, part number, item no, item number, material code, article code, alias, item id, product id, कोड',
);
const productName = column(
  phrase('Name', 'नाम'),
  'text',
  shape.name,
  'item name, product name, name of item, stock item, stock item name, item, product, particulars, item description, description, उत्पाद',
);
const barcode = column(
  phrase('Barcode', 'बारकोड'),
  'code',
  // Packs print the digits in groups, and so does a cell that is formatted as a number.
  field.text(40).overwrite((code) => (/^\d+([ ,]\d+)+$/.test(code) ? code.replace(/\D/g, '') : code)),
  'ean, ean code, ean 13, gtin, upc, barcode no',
);
const mrp = column(phrase('MRP', 'MRP'), 'money', field.paise, 'maximum retail price, एमआरपी');
const price = column(
  phrase('Price', 'दाम'),
  'money',
  field.paise,
  'base price, rate, sales price, sale price, selling price, sale rate, sales rate, selling rate, unit price, standard rate, list price, discounted selling price, मूल्य, दर',
);
const whichProduct = { sku, name: productName, barcode };
/** Read once the product, and so its case size, is known. */
const pieces = (aliases: string) => column(phrase('Quantity', 'मात्रा'), 'text', field.text(40), aliases);
const PARTY =
  "party name, party's name, name of party, party, ledger name, ledger, account name, customer name, customer, shop name, shop, outlet name, firm name, business name";

const products = {
  sku,
  name: productName,
  unit: column(phrase('Unit', 'इकाई'), 'text', shape.unit, 'uom, units, base unit, base units, unit of measure, uqc'),
  price,
  taxRate: column(
    phrase('Tax rate', 'कर दर'),
    'percent',
    field.rateBps,
    'gst rate, gst, gst percent, tax percent, igst rate, igst, rate of tax, integrated tax, tax, जीएसटी',
  ),
  hsn: column(
    phrase('HSN', 'HSN'),
    'code',
    z
      .string()
      .overwrite((code) => code.replace(/[ .]/g, ''))
      .pipe(shape.hsn.unwrap().unwrap()),
    'hsn code, hsn sac, hsn sac code, hsn no',
  ),
  mrp,
  caseSize: column(
    phrase('Case size', 'पेटी में नग'),
    'count',
    shape.caseSize.unwrap(),
    'pieces per case, pcs per case, units per case, case qty, case pack, case conversion, conversion',
  ),
  brand: column(phrase('Brand', 'ब्रांड'), 'text', field.text(60), 'brand name, company, manufacturer'),
  category: column(
    phrase('Category', 'श्रेणी'),
    'text',
    field.text(60),
    'stock category, stock group, item group, group, under, parent grp',
  ),
  barcode,
  tracksBatches: column(
    phrase('Batches', 'बैच रखें'),
    'flag',
    z.boolean(),
    'tracks batches, maintain in batches, batch wise',
  ),
  active: column(phrase('Active', 'सक्रिय'), 'flag', z.boolean(), 'is active'),
};

const tierPrice = (tier: keyof typeof orgTypeNames, aliases: string) => {
  const { en, hi } = orgTypeNames[tier];
  return column(
    phrase(`${en} price`, `${hi} का दाम`),
    'money',
    field.paise,
    `${en} rate, ${en}, price to ${en}, ${aliases}`,
  );
};

const prices = {
  ...whichProduct,
  price,
  superStockist: tierPrice('superStockist', 'ss price, ss rate, ptss'),
  distributor: tierPrice('distributor', 'db price, db rate, ptd'),
  retailer: tierPrice('retailer', 'ptr'),
  buyer: column(
    phrase('Price for', 'दाम किसके लिए'),
    'text',
    anyName,
    `tier, org type, price level, buyer, partner, ${PARTY}`,
  ),
};

const partners = {
  name: column(phrase('Name', 'नाम'), 'text', field.name, `partner name, partner, ${PARTY}, particulars`),
  type: column(phrase('Type', 'प्रकार'), 'text', anyName, 'partner type, party type, org type, tier, role'),
  seller: column(
    phrase('Seller', 'विक्रेता'),
    'text',
    anyName,
    'buys from, parent, parent name, supplier, distributor, distributor name',
  ),
  state: column(phrase('State', 'राज्य'), 'text', anyName, 'state name, state code'),
  gstin: column(
    phrase('GSTIN', 'GSTIN'),
    'code',
    field.gstin,
    'gstin uin, gst no, gst number, gstin no, party gstin, gst',
  ),
  territory: column(phrase('Territory', 'क्षेत्र'), 'text', territory, 'area, route'),
  address: column(
    phrase('Address', 'पता'),
    'text',
    field.address.shape.line,
    'address 1, address line, address line 1, street',
  ),
  city: column(phrase('City', 'शहर'), 'text', field.address.shape.city, 'town, station'),
  pin: column(
    phrase('PIN code', 'पिन कोड'),
    'code',
    z
      .string()
      .overwrite((pin) => pin.replace(' ', ''))
      .pipe(field.address.shape.pin),
    'pin, postal code',
  ),
  phone: column(
    phrase('Phone', 'फ़ोन'),
    'code',
    field.text(20),
    'mobile, mobile no, mobile number, phone no, phone number, contact no, मोबाइल',
  ),
  creditLimit: column(phrase('Credit limit', 'क्रेडिट सीमा'), 'money', field.paise, 'limit, cr limit'),
  creditDays: column(phrase('Credit days', 'उधार के दिन'), 'count', creditDays, 'credit period, cr days'),
  beat: column(phrase('Visit days', 'विज़िट के दिन'), 'text', anyName, 'visit day, beat day, beat days'),
  kycVerified: column(phrase('KYC verified', 'KYC सत्यापित'), 'flag', z.boolean(), 'kyc, verified'),
  person: column(
    phrase('Contact person', 'संपर्क व्यक्ति'),
    'text',
    field.name,
    'contact name, owner, owner name, proprietor',
  ),
  login: column(phrase('User ID', 'यूज़र आईडी'), 'code', login, 'login, login id, username'),
  email: column(phrase('E-mail', 'ई-मेल'), 'text', email, 'email id, email address'),
  id: column(phrase('Record ID', 'रिकॉर्ड आईडी'), 'code', field.id),
};

const stock = {
  ...whichProduct,
  qty: pieces(
    'on hand, हाथ में, current stock, closing stock, closing qty, closing quantity, qty, opening stock, opening qty, opening quantity, stock, closing balance, opening balance, available quantity, pieces',
  ),
  batchNo: column(phrase('Batch', 'बैच'), 'code', batchNumber, 'batch no, batch number, batch name, lot, lot no'),
  expiry: column(
    phrase('Expiry', 'एक्सपायरी'),
    'expiry',
    field.date,
    'expiry date, exp, exp date, exp dt, best before, use by',
  ),
  mrp,
  reorderLevel: column(
    phrase('Reorder level', 'रीऑर्डर स्तर'),
    'count',
    field.pieces,
    'min stock, minimum stock, min qty',
  ),
  holder: column(phrase('Partner', 'पार्टनर'), 'text', anyName, 'partner name, held by, stockist, distributor'),
};

const balances = {
  buyer: column(phrase('Buyer', 'ख़रीदार'), 'text', anyName, `buyer name, partner, ${PARTY}, particulars, name, gstin`),
  number: column(
    phrase('Bill number', 'बिल नंबर'),
    'code',
    field.text(40),
    'bill no, invoice number, invoice no, inv no, ref no, reference, voucher no, vch no, bill, invoice, number',
  ),
  date: column(phrase('Date', 'तारीख़'), 'date', field.date, 'bill date, invoice date, inv date, voucher date'),
  dueDate: column(phrase('Due date', 'देय तारीख़'), 'date', field.date, 'due on, due'),
  amount: column(
    phrase('Balance', 'बकाया'),
    'money',
    z.int().min(-limits.documentPaise).max(limits.documentPaise),
    'pending amount, balance amount, outstanding, outstanding amount, amount due, due amount, pending, closing balance, opening balance, amount',
  ),
};

const order = { ...whichProduct, qty: pieces('qty, order qty, order quantity, pieces, pcs, nos') };

const fieldsByKind = { products, prices, partners, stock, balances, order };

/** A row's cells once read. A blank cell is left out. */
export type ValuesOf<Kind extends ImportKind> = {
  [Name in keyof (typeof fieldsByKind)[Kind]]?: (typeof fieldsByKind)[Kind][Name] extends ImportField<infer Value>
    ? Value
    : never;
};

export const fieldsOf = (kind: ImportKind): Record<string, ImportField> => fieldsByKind[kind];

/** The rows of a kind are limited so that applying them keeps other writers waiting for two seconds at most. */
export const importRules: Record<ImportKind, { roles: readonly Role[]; maxRows: number }> = {
  products: { roles: who.admin, maxRows: 100_000 },
  prices: { roles: who.admin, maxRows: 100_000 },
  partners: { roles: who.admin, maxRows: 20_000 },
  stock: { roles: who.sellers, maxRows: 15_000 },
  balances: { roles: who.sellers, maxRows: 10_000 },
  order: { roles: who.everyone, maxRows: limits.linesPerOrder },
};

/** Staff may fill a cart, and import nothing else. */
export const mayImport = ({ role, staff }: { role: Role; staff: boolean }, kind: ImportKind): boolean =>
  importRules[kind].roles.includes(role) && (!staff || kind === 'order');
