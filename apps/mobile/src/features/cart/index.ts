import { who } from '@dms/domain/core';
import { mdiCartOutline, mdiLightbulbOnOutline } from '@mdi/js';
import { defineFeature } from '../../platform';
import { CatalogAhead } from '../pricing';

export { BuyerChooser, NoBuyerYet, useBuyerId } from './BuyerChooser';
export { emptyCart, linesToOrder, sendDraft, useDraft, useDrafts, type Draft } from './drafts';
export { fillCart } from './fillCart';
export { orderAgain, OrderAgainButton } from './OrderAgainButton';
export { QuantityInput } from './QuantityInput';
export { creditRefusalOf } from './usePricedCart';

declare global {
  interface Screens {
    Cart: { buyerOrgId?: string } | undefined;
    Suggested: { buyerOrgId?: string } | undefined;
  }
}

export const cartFeature = defineFeature({
  Background: CatalogAhead,
  screens: {
    Cart: {
      path: 'cart',
      title: ['Cart', 'कार्ट'],
      roles: who.everyone,
      menu: { group: 'trade', icon: mdiCartOutline },
      load: () => import('./CartScreen'),
    },
    Suggested: {
      path: 'suggested',
      title: ['Suggested order', 'सुझाया गया ऑर्डर'],
      roles: who.everyone,
      menu: { group: 'trade', icon: mdiLightbulbOnOutline, roles: who.partners },
      load: () => import('./SuggestedScreen'),
    },
  },
});
