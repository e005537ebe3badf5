import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Incentives: undefined;
  }
}

export const incentivesFeature = defineFeature({ screens: {} });
