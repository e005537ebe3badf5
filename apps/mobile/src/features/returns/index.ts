import { defineFeature } from '../../platform';

export const returnsFeature = defineFeature({ screens: {} });
