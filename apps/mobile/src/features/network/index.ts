import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Network: undefined;
  }
}

export const networkFeature = defineFeature({ screens: {} });
