import { who } from '@dms/domain/core';
import { mdiKeyboardReturn } from '@mdi/js';
import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Returns: { status?: string; direction?: string } | undefined;
    Return: { id: string };
    /** Without an invoice it offers the bills to choose from, narrowed to those of a product or batch if one is named. */
    NewReturn: { invoiceId?: string; productId?: string; batchNo?: string } | undefined;
    EarlierReturn: undefined;
  }
}

const underReturns = { roles: who.traders, parent: 'Returns' } as const;

export const returnsFeature = defineFeature({
  screens: {
    Returns: {
      path: 'returns',
      title: ['Returns', 'माल वापसी'],
      roles: who.traders,
      menu: { group: 'trade', icon: mdiKeyboardReturn },
      load: () => import('./ReturnsScreen'),
    },
    NewReturn: {
      ...underReturns,
      path: 'returns/new',
      title: ['New return', 'नई वापसी'],
      load: () => import('./NewReturnScreen'),
    },
    EarlierReturn: {
      ...underReturns,
      path: 'returns/earlier',
      title: ['Return on an old bill', 'पुराने बिल पर वापसी'],
      load: () => import('./EarlierReturnScreen'),
    },
    Return: { ...underReturns, path: 'returns/:id', title: ['Return', 'वापसी'], load: () => import('./ReturnScreen') },
  },
});
