import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Schemes: undefined;
  }
}

export const schemesFeature = defineFeature({ screens: {} });
