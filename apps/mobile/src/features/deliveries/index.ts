import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Deliveries: { status?: string; direction?: string } | undefined;
    Delivery: { id: string };
    Dispatch: { orderId: string };
    Grn: { id: string };
    Disputes: undefined;
    Dispute: { id: string };
  }
}

export const deliveriesFeature = defineFeature({ screens: {} });
