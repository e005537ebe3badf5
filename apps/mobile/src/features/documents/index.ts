import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Accountant: undefined;
  }
}

export const documentsFeature = defineFeature({ screens: {} });
