import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Audit: undefined;
  }
}

export const auditFeature = defineFeature({ screens: {} });
