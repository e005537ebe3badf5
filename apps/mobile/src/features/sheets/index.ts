import { defineFeature } from '../../platform';

export const sheetsFeature = defineFeature({ screens: {} });
