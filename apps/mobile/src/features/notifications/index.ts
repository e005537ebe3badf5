import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Notifications: undefined;
  }
}

export const notificationsFeature = defineFeature({ screens: {} });
