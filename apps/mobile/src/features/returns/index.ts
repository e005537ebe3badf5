import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Returns: undefined;
    Return: { id: string };
    NewReturn: { invoiceId?: string } | undefined;
  }
}

export const returnsFeature = defineFeature({ screens: {} });
