import { orgRoutes, orgTypeNames, type Org } from '@dms/domain/accounts';
import { productRoutes, type Product } from '@dms/domain/catalog';
import { partnerTypes, phrase, stateNames, type Input } from '@dms/domain/core';
import { weekdaysInWords } from '@dms/domain/field';
import { fieldsOf, type CellType, type ImportKind } from '@dms/domain/imports';
import { listExport, type ExportColumn, type Reader } from '../../platform/commands';
import { anyOf } from '../../platform/database';
import { allowOnly } from '../access';
import { listOrgs } from '../accounts';
import { listProducts } from '../catalog';
import { findBeats } from '../field';
import { groupBy } from '../receivables';
import type { FieldOf } from './review';

const cellKinds = {
  text: 'text',
  code: 'text',
  flag: 'text',
  money: 'money',
  percent: 'percent',
  count: 'count',
  date: 'date',
  expiry: 'date',
} as const;
export const cellKindOf = (type: CellType) => cellKinds[type];

/** Columns under the headers that an import looks for, so that an exported list imports again. */
const importable = <Kind extends ImportKind, Item>(
  kind: Kind,
  values: Partial<Record<FieldOf<Kind>, ExportColumn<Item>['value']>>,
): ExportColumn<Item>[] =>
  Object.entries(fieldsOf(kind)).flatMap(([name, { label, type }]) => {
    const value = values[name as FieldOf<Kind>];
    return value ? [{ header: label, kind: cellKindOf(type), value }] : [];
  });

const yesOrNo = (isSo: boolean) => (isSo ? phrase('Yes', 'हाँ') : phrase('No', 'नहीं'));

async function listPriced(reader: Reader, input: Input<typeof productRoutes.list>) {
  allowOnly(reader.caller.role === 'admin');
  const page = await listProducts(reader, input);
  const listed = await reader.db
    .selectFrom('prices')
    .selectAll()
    .where(
      anyOf(
        'productId',
        page.items.map(({ id }) => id),
      ),
    )
    .where('audience', 'in', partnerTypes)
    .execute();
  const pricesOf = groupBy(listed, ({ productId }) => productId);
  const items = page.items.map((product) => ({
    ...product,
    priceOf: (tier: string) => pricesOf.get(product.id)?.find(({ audience }) => audience === tier)?.price,
  }));
  return { ...page, items };
}

/** Only the admin sees user IDs. A partner's is that of its first active owner. */
async function listWithLogins(reader: Reader, input: Input<typeof orgRoutes.list>) {
  const page = await listOrgs(reader, input);
  const orgIds = reader.caller.role === 'admin' ? page.items.map(({ id }) => id) : [];
  const users = await reader.db
    .selectFrom('users')
    .select(['orgId', 'name', 'login', 'email'])
    .where(anyOf('orgId', orgIds))
    .where('active', '=', true)
    .where('staff', '=', false)
    .orderBy('id')
    .execute();
  const usersOf = groupBy(users, ({ orgId }) => orgId);
  const daysOf = await findBeats(
    reader.db,
    page.items.map(({ id }) => id),
  );
  return {
    ...page,
    items: page.items.map((org) => ({ ...org, user: usersOf.get(org.id)?.[0], days: daysOf(org.id) })),
  };
}

type ItemOf<List extends (...inputs: never[]) => Promise<{ items: unknown[] }>> = Awaited<
  ReturnType<List>
>['items'][number];

export const masterExports = [
  listExport(
    'products',
    productRoutes.list,
    listProducts,
    importable<'products', Product>('products', {
      sku: (row) => row.sku,
      name: (row) => row.name,
      unit: (row) => row.unit,
      price: (row) => row.basePrice,
      taxRate: (row) => row.taxRateBps,
      hsn: (row) => row.hsn,
      mrp: (row) => row.mrp,
      caseSize: (row) => row.caseSize,
      brand: (row) => row.brand,
      category: (row) => row.category,
      barcode: (row) => row.barcode,
      tracksBatches: (row) => yesOrNo(row.tracksBatches),
      active: (row) => yesOrNo(row.active),
    }),
  ),
  listExport(
    'prices',
    productRoutes.list,
    listPriced,
    importable<'prices', ItemOf<typeof listPriced>>('prices', {
      sku: (row) => row.sku,
      name: (row) => row.name,
      price: (row) => row.basePrice,
      superStockist: (row) => row.priceOf('superStockist'),
      distributor: (row) => row.priceOf('distributor'),
      retailer: (row) => row.priceOf('retailer'),
    }),
  ),
  listExport('partners', orgRoutes.list, listWithLogins, [
    ...importable<'partners', ItemOf<typeof listWithLogins>>('partners', {
      name: (row) => row.name,
      type: (row) => orgTypeNames[row.type],
      seller: (row) => row.sellerName,
      state: (row) => stateNames[row.stateCode ?? ''],
      gstin: (row) => row.gstin,
      territory: (row) => row.territory,
      address: (row) => row.address?.line,
      city: (row) => row.address?.city,
      pin: (row) => row.address?.pin,
      phone: (row) => row.phone,
      creditLimit: (row) => row.creditLimit,
      creditDays: (row) => row.creditDays,
      beat: (row) => weekdaysInWords(row.days),
      kycVerified: (row) => yesOrNo(row.kycStatus === 'Approved'),
      person: (row) => row.user?.name,
      login: (row) => row.user?.login,
      email: (row) => row.user?.email,
      id: (row) => row.id,
    }),
    { header: phrase('Outstanding', 'बकाया'), kind: 'money', value: (row: Org) => row.outstanding },
  ]),
];
