import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Recalls: undefined;
    Recall: { id: string };
  }
}

export const recallsFeature = defineFeature({ screens: {} });
