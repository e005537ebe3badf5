import { accountsFeature } from '../features/accounts';
import { auditFeature } from '../features/audit';
import { cartFeature } from '../features/cart';
import { catalogFeature } from '../features/catalog';
import { claimsFeature } from '../features/claims';
import { deliveriesFeature } from '../features/deliveries';
import { deskFeature } from '../features/desk';
import { documentsFeature } from '../features/documents';
import { fieldFeature } from '../features/field';
import { incentivesFeature } from '../features/incentives';
import { kycFeature } from '../features/kyc';
import { networkFeature } from '../features/network';
import { notificationsFeature } from '../features/notifications';
import { ordersFeature } from '../features/orders';
import { recallsFeature } from '../features/recalls';
import { receivablesFeature } from '../features/receivables';
import { reportsFeature } from '../features/reports';
import { returnsFeature } from '../features/returns';
import { schemesFeature } from '../features/schemes';
import { sheetsFeature } from '../features/sheets';
import { stockFeature } from '../features/stock';

/** In the order in which menus list their screens. */
export const features = [
  ordersFeature,
  deskFeature,
  cartFeature,
  catalogFeature,
  fieldFeature,
  deliveriesFeature,
  stockFeature,
  returnsFeature,
  recallsFeature,
  receivablesFeature,
  documentsFeature,
  claimsFeature,
  schemesFeature,
  incentivesFeature,
  reportsFeature,
  networkFeature,
  kycFeature,
  accountsFeature,
  sheetsFeature,
  auditFeature,
  notificationsFeature,
];
