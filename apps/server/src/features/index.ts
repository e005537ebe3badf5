import { accounting } from './accounting';
import { accounts } from './accounts';
import { audit } from './audit';
import { catalog } from './catalog';
import { claims } from './claims';
import { deliveries } from './deliveries';
import { desk } from './desk';
import { field } from './field';
import { recalls } from './recalls';
import { suggestions } from './suggestions';
import { disputes } from './disputes';
import { imports } from './imports';
import { documents } from './documents';
import { housekeeping } from './housekeeping';
import { incentives } from './incentives';
import { kyc } from './kyc';
import { network } from './network';
import { notifications } from './notifications';
import { orders } from './orders';
import { receivables } from './receivables';
import { reports } from './reports';
import { returns } from './returns';
import { schemeResults } from './scheme-results';
import { schemes } from './schemes';
import { sheets } from './sheets';
import { stock } from './stock';
import { uploads } from './uploads';

const audited = [
  accounting,
  accounts,
  catalog,
  claims,
  deliveries,
  desk,
  field,
  recalls,
  suggestions,
  disputes,
  imports,
  documents,
  housekeeping,
  incentives,
  kyc,
  network,
  notifications,
  orders,
  receivables,
  reports,
  returns,
  schemeResults,
  schemes,
  stock,
  uploads,
];
const listed = [...audited, audit(audited.flatMap(({ endpoints = [] }) => endpoints.map(({ route }) => route)))];
const features = [...listed, sheets(listed.flatMap((feature) => feature.listExports ?? []))];

export const endpoints = features.flatMap((feature) => feature.endpoints ?? []);
export const reactions = features.flatMap((feature) => feature.reactions ?? []);
export const checks = features.flatMap((feature) => feature.checks ?? []);
export const jobs = features.flatMap((feature) => feature.jobs ?? []);
export const tasks = [
  ...features.flatMap((feature) => feature.tasks ?? []),
  ...endpoints.flatMap((endpoint) => endpoint.task ?? []),
];
