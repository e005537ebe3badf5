import { sessionRoutes } from '@dms/domain/accounts';
import { API_PREFIX } from '@dms/domain/core';
import type { Client } from '../../apps/server/src/client';
import { screensOf, type Screen } from './screens';

type Fields = Record<string, string>;

/** The API's list in which a screen's record is found, where that is not the screen's own first word. */
const lists: Record<string, string> = {
  Account: 'invoices',
  Batch: 'batches',
  BuyerPrices: 'orgs?parentOrgId={own}',
  Contest: 'delivery-notes?status=ReceivedWithShortage&direction=outgoing',
  Delivery: 'delivery-notes',
  Dispatch: 'orders?status=Approved&direction=incoming',
  Grn: 'delivery-notes?status=Dispatched',
  KycReview: 'kyc',
  LowerOrder: 'orders?status=Placed&direction=incoming',
  NetworkList: 'network/partners',
  NetworkPartner: 'network/partners',
  Partner: 'orgs',
  PaymentReport: 'payment-reports',
};

async function firstIn(list: string, user: Client): Promise<Fields | undefined> {
  const response = await fetch(`${user.url}${API_PREFIX}/${list}`, {
    headers: { authorization: `Bearer ${user.token}` },
  });
  // Some screens are open to a role that reaches them only by a link.
  if (response.status === 403) return undefined;
  if (!response.ok) throw new Error(`GET /${list} gave ${response.status}. Name the screen's list in addresses.ts`);
  const { items, stops } = (await response.json()) as Record<string, Fields[] | undefined>;
  return (items ?? stops)?.[0];
}

async function addressOf({ name, path }: Screen, user: Client, orgId: string) {
  if (!path.includes(':')) return `/${path}`;
  const record = await firstIn(lists[name]?.replace('{own}', orgId) ?? path.replace(/\/.*/, ''), user);
  if (!record) return undefined;
  const fields: Partial<Fields> = name === 'NetworkList' ? { orgId, list: 'partners' } : record;
  const query = name === 'Batch' ? `?batchNo=${fields.batchNo}` : '';
  return `/${path.replace(/:(\w+)/g, (_, param: string) => String(fields[param] ?? fields.id))}${query}`;
}

/** Every screen that the user has. One that shows a record has no address while the user has no such record. */
export async function stopsOf(user: Client) {
  const me = await user.call(sessionRoutes.me, {});
  const screens = await screensOf(me);
  return Promise.all(
    screens.map(async (screen) => ({ name: screen.name, address: await addressOf(screen, user, me.orgId) })),
  );
}
