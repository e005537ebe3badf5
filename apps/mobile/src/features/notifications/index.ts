import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Inbox: undefined;
  }
}

export const notificationsFeature = defineFeature({ screens: {} });
