import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Today: undefined;
    Beats: undefined;
    Drafts: undefined;
    FieldReport: undefined;
  }
}

export const fieldFeature = defineFeature({ screens: {} });
