import { defineFeature } from '../../platform';

export const claimsFeature = defineFeature({ screens: {} });
