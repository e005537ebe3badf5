import { partnerTypes, phrase, type Phrase } from '@dms/domain/core';
import { networkRoutes, type ProductFlow, type SellerCount } from '@dms/domain/network';
import { tierSalesNames } from '@dms/domain/reports';
import { listExport, type ExportColumn } from '../../platform/commands';
import { inLargePages } from '../reports';
import { listCover } from './cover';
import { listFlow } from './flow';
import { listLapsedBySeller, listLapsedShops } from './lapsed';
import { listBuyers } from './partners';
import { listRunningOut } from './running-out';

const name = { header: phrase('Name', 'नाम'), kind: 'text', value: (row: { name: string }) => row.name } as const;
const sku = { header: phrase('SKU', 'SKU'), kind: 'text', value: (row: { sku: string }) => row.sku } as const;
const territory = {
  header: phrase('Territory', 'क्षेत्र'),
  kind: 'text',
  value: (row: { territory: string | null }) => row.territory,
} as const;
const cover = phrase('Days of cover', 'स्टॉक के दिन');
const lastOrder = phrase('Last order', 'आख़िरी ऑर्डर');

const counted = (header: Phrase): ExportColumn<SellerCount>[] => [
  name,
  { header, kind: 'count', value: (row) => row.count },
];

const flowPages = inLargePages(listFlow);
const coverPages = inLargePages(listCover);
const lapsedPages = inLargePages(listLapsedShops);

export const networkExports = [
  listExport('network-partners', networkRoutes.buyers, listBuyers, [
    name,
    territory,
    { header: phrase('Sales before tax', 'कर से पहले बिक्री'), kind: 'money', value: (row) => row.selling?.sales },
    {
      header: phrase('Stock at base price', 'बेस प्राइस पर स्टॉक'),
      kind: 'money',
      value: (row) => row.selling?.stockValue,
    },
    { header: cover, kind: 'count', value: (row) => row.selling?.daysOfCover },
    { header: phrase('Fill rate', 'पूर्ति दर'), kind: 'percent', value: (row) => row.selling?.fillRateBps },
    { header: phrase('Hours to deliver', 'डिलीवरी के घंटे'), kind: 'count', value: (row) => row.selling?.deliveryHours },
    { header: phrase('Purchases before tax', 'कर से पहले ख़रीद'), kind: 'money', value: (row) => row.buying?.purchases },
    { header: lastOrder, kind: 'instant', value: (row) => row.buying?.lastOrderAt },
    { header: phrase('Owes overdue', 'समय बीता बकाया'), kind: 'money', value: (row) => row.overdue },
    {
      header: phrase('Overdue from its buyers', 'ख़रीदारों पर देर का बकाया'),
      kind: 'money',
      value: (row) => row.selling?.overdueFromBuyers,
    },
  ]),
  listExport('network-products', networkRoutes.flow, flowPages, [
    name,
    sku,
    ...partnerTypes.map((tier): ExportColumn<ProductFlow> => ({
      header: tierSalesNames[tier],
      kind: 'count',
      value: (row) => row[tier],
    })),
    { header: phrase('Pieces piled up', 'जमा हुए नग'), kind: 'count', value: (row) => row.piledUp },
  ]),
  listExport('network-cover', networkRoutes.cover, coverPages, [
    name,
    sku,
    { header: phrase('Available', 'उपलब्ध'), kind: 'count', value: (row) => row.available },
    { header: phrase('Sold', 'बिका'), kind: 'count', value: (row) => row.sold },
    { header: cover, kind: 'count', value: (row) => row.daysOfCover },
  ]),
  listExport(
    'running-out',
    networkRoutes.runningOut,
    listRunningOut,
    counted(phrase('Products running out', 'ख़त्म होते उत्पाद')),
  ),
  listExport(
    'lapsed-by-seller',
    networkRoutes.lapsedBySeller,
    listLapsedBySeller,
    counted(phrase('Shops stopped', 'रुकी हुई दुकानें')),
  ),
  listExport('lapsed-shops', networkRoutes.lapsedShops, lapsedPages, [
    name,
    territory,
    { header: phrase('Phone', 'फ़ोन'), kind: 'text', value: (shop) => shop.phone },
    { header: phrase('Seller', 'विक्रेता'), kind: 'text', value: (shop) => shop.sellerName },
    { header: lastOrder, kind: 'instant', value: (shop) => shop.lastOrderAt },
  ]),
];
