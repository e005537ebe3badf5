import { accountTables } from './accounts';
import { catalogTables } from './catalog';
import { claimTables } from './claims';
import { deliveryTables } from './deliveries';
import { documentTables } from './documents';
import { fieldTables } from './field';
import { incentiveTables } from './incentives';
import { kycTables } from './kyc';
import { notificationTables } from './notifications';
import { orderTables } from './orders';
import { platformTables } from './platform';
import { recallTables } from './recalls';
import { receivableTables } from './receivables';
import { reportTables } from './reports';
import { returnTables } from './returns';
import { schemeTables } from './schemes';
import { sheetTables } from './sheets';
import { stockTables } from './stock';
import { uploadTables } from './uploads';

/** A table comes after those that it refers to. */
export const tables = {
  ...platformTables,
  ...accountTables,
  ...uploadTables,
  ...kycTables,
  ...notificationTables,
  ...catalogTables,
  ...schemeTables,
  ...orderTables,
  ...stockTables,
  ...deliveryTables,
  ...receivableTables,
  ...returnTables,
  ...recallTables,
  ...documentTables,
  ...sheetTables,
  ...reportTables,
  ...incentiveTables,
  ...claimTables,
  ...fieldTables,
};
