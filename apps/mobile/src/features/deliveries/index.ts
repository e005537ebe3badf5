import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Deliveries: { status?: string } | undefined;
    Delivery: { id: string };
    NewDelivery: { orderId: string };
  }
}

export const deliveriesFeature = defineFeature({ screens: {} });
