import { fileURLToPath } from 'node:url';
import { proposalRoutes } from '@dms/domain/accounts';
import type { Client } from '../../apps/server/src/client';
import { DEMO_PASSWORD } from '../../apps/server/src/demo/network';
import { Network } from '../../apps/server/test/support/network';
import { submitKyc } from '../../apps/server/test/support/papers';
import { startRealServer } from '../support/server';

const root = fileURLToPath(new URL('../..', import.meta.url));

/** One login for each role, and a shop whose KYC is not yet approved. */
export const logins = ['admin', 'stockist', 'distributor', 'retailer', 'rep', 'newcomer'] as const;
export type Login = (typeof logins)[number];

export interface Company {
  users: Record<Login, Client>;
  finish(): Promise<unknown>;
}

const addNewcomer = (world: Network) =>
  world.addPartner('retailer', { name: 'Kothrud Daily Needs', login: 'newcomer', kycVerified: false });

/** The demo, with a proposed shop and a KYC waiting for the admin. */
export async function demoCompany(): Promise<Company> {
  const { url, finish } = await startRealServer(root, {}, 'demo');
  const world = new Network(url);
  const as = (login: Login) => world.signIn(login, DEMO_PASSWORD);
  const [admin, distributor, rep] = [await as('admin'), await as('distributor'), await as('rep')];
  const newcomer = await addNewcomer(Object.assign(world, { admin, distributor }));
  await submitKyc(newcomer, { businessName: 'Kothrud Daily Needs' });
  await rep.call(proposalRoutes.create, { name: 'Baner Fresh Mart', stateCode: '27' });
  const users = { admin, stockist: await as('stockist'), distributor, retailer: await as('retailer'), rep, newcomer };
  return { users, finish };
}

/** A login for each role and nothing else: no product, stock or trade. */
export async function emptyCompany(): Promise<Company> {
  const { url, finish } = await startRealServer(root);
  const world = await new Network(url).addPeople();
  const { admin, superStockist, distributor, retailer, rep } = world;
  const newcomer = await addNewcomer(world);
  return { users: { admin, stockist: superStockist, distributor, retailer, rep, newcomer }, finish };
}
