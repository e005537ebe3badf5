import { defineFeature } from '../../platform';

export const auditFeature = defineFeature({ screens: {} });
