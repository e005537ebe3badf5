import { defineFeature } from '../../platform';

export const documentsFeature = defineFeature({ screens: {} });
