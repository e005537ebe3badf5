import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Schemes: undefined;
    Scheme: { id: string };
  }
}

export const schemesFeature = defineFeature({ screens: {} });
