import { who } from '@dms/domain/core';
import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Returns: undefined;
    Return: { id: string };
    NewReturn: { invoiceId?: string } | undefined;
  }
}

export const returnsFeature = defineFeature({
  screens: {
    NewReturn: {
      path: 'returns/new',
      title: ['Take goods back', 'माल वापस लें'],
      roles: who.sellers,
      parent: 'Invoices',
      when: (me) => !me.staff,
      load: () => import('./NewReturnScreen'),
    },
  },
});
