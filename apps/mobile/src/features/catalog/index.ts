import { who } from '@dms/domain/core';
import { mdiPackageVariantClosed, mdiStorefrontOutline } from '@mdi/js';
import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Catalog: { buyerOrgId?: string } | undefined;
    Products: undefined;
    Product: { id?: string } | undefined;
    BuyerPrices: { orgId: string };
  }
}

export const catalogFeature = defineFeature({
  screens: {
    Catalog: {
      path: 'catalog',
      title: ['Catalog', 'कैटलॉग'],
      roles: who.everyone,
      menu: { group: 'trade', icon: mdiStorefrontOutline },
      load: () => import('./CatalogScreen'),
    },
    Products: {
      path: 'products',
      title: ['Products', 'उत्पाद'],
      roles: who.admin,
      menu: { group: 'company', icon: mdiPackageVariantClosed },
      load: () => import('./ProductsScreen'),
    },
    Product: {
      path: 'product',
      title: ['Product', 'उत्पाद'],
      roles: who.admin,
      parent: 'Products',
      load: () => import('./ProductScreen'),
    },
    BuyerPrices: {
      path: 'own-prices/:orgId',
      title: ['Own prices', 'अपने दाम'],
      roles: who.sellers,
      parent: 'Partners',
      load: () => import('./BuyerPricesScreen'),
    },
  },
});
