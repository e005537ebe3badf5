import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Today: undefined;
  }
}

export const fieldFeature = defineFeature({ screens: {} });
