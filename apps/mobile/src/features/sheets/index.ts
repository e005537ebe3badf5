import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Import: { kind?: string } | undefined;
  }
}

export const sheetsFeature = defineFeature({ screens: {} });
