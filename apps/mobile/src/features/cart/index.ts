import { who } from '@dms/domain/core';
import { mdiCartOutline } from '@mdi/js';
import { defineFeature } from '../../platform';

export { BuyerChooser, fillCart, useBuyerId, useOrderAgain } from './BuyerChooser';
export { putInCart, useCartLines } from './drafts';

declare global {
  interface Screens {
    Cart: { buyerOrgId?: string } | undefined;
  }
}

export const cartFeature = defineFeature({
  screens: {
    Cart: {
      path: 'cart',
      title: ['Cart', 'कार्ट'],
      roles: who.everyone,
      menu: { group: 'trade', icon: mdiCartOutline },
      load: () => import('./CartScreen'),
    },
  },
});
