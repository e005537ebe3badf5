import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Home: undefined;
    Reports: undefined;
  }
}

export const reportsFeature = defineFeature({ screens: {} });
