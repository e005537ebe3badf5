import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Invoices: { side?: string; status?: string } | undefined;
    Invoice: { id: string };
  }
}

export const receivablesFeature = defineFeature({ screens: {} });
