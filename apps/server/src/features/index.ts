import { accounting } from './accounting';
import { accounts } from './accounts';
import { audit } from './audit';
import { catalog } from './catalog';
import { claims } from './claims';
import { deliveries } from './deliveries';
import { desk } from './desk';
import { documents } from './documents';
import { field } from './field';
import { housekeeping } from './housekeeping';
import { incentives } from './incentives';
import { kyc } from './kyc';
import { network } from './network';
import { notifications } from './notifications';
import { orders } from './orders';
import { recalls } from './recalls';
import { receivables } from './receivables';
import { reports } from './reports';
import { returns } from './returns';
import { schemes } from './schemes';
import { sheets } from './sheets';
import { stock } from './stock';
import { suggestions } from './suggestions';
import { uploads } from './uploads';

const features = [
  accounting,
  accounts,
  audit,
  catalog,
  claims,
  deliveries,
  desk,
  documents,
  field,
  housekeeping,
  incentives,
  kyc,
  network,
  notifications,
  orders,
  recalls,
  receivables,
  reports,
  returns,
  schemes,
  sheets,
  stock,
  suggestions,
  uploads,
];

export const endpoints = features.flatMap((feature) => feature.endpoints ?? []);
export const reactions = features.flatMap((feature) => feature.reactions ?? []);
export const checks = features.flatMap((feature) => feature.checks ?? []);
export const jobs = features.flatMap((feature) => feature.jobs ?? []);
export const tasks = [
  ...features.flatMap((feature) => feature.tasks ?? []),
  ...endpoints.flatMap((endpoint) => endpoint.task ?? []),
];
