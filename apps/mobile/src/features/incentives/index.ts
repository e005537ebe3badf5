import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Incentives: undefined;
    Incentive: { id: string };
  }
}

export const incentivesFeature = defineFeature({ screens: {} });
