import { defineFeature } from '../../platform';

export const networkFeature = defineFeature({ screens: {} });
