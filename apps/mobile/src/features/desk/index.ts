import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Desk: undefined;
  }
}

export const deskFeature = defineFeature({ screens: {} });
