import { defineFeature } from '../../platform';

export const recallsFeature = defineFeature({ screens: {} });
