import { found, refuse, type Topic } from '@dms/domain/core';
import type { Caller, Command, Reader } from '../../platform/commands';
import { anyOf, prepared, type Db, type Row } from '../../platform/database';
import type { Channel } from '../../platform/live/changes';

export type OrgRow = Row<'orgs'>;

export interface Trade {
  sellerOrgId: string;
  buyerOrgId: string;
}

export interface Parties extends Trade {
  seller: OrgRow;
  buyer: OrgRow;
}

/** A rep's user belongs to the company, but never acts as it. */
export const actsAs = (caller: Caller, orgId: string | null): boolean =>
  caller.orgId === orgId && caller.role !== 'salesRep';

export const represents = (caller: Caller, buyer: OrgRow): boolean =>
  caller.role === 'salesRep' &&
  buyer.type === 'retailer' &&
  buyer.territory !== null &&
  buyer.territory === caller.territory;

export function allowOnly(isAllowed: boolean): asserts isAllowed {
  if (!isAllowed) throw refuse.notAllowed();
}

/** The caller's own organisation, or any that the admin names. */
export function ownOrgOr(caller: Caller, orgId = caller.orgId): string {
  allowOnly(actsAs(caller, orgId) || caller.role === 'admin');
  return orgId;
}

const orgsWithIds = prepared((db, { ids }: { ids: string[] }) =>
  db.selectFrom('orgs').selectAll().where(anyOf('id', ids)),
);

const orgAndParent = prepared((db, { id }: { id: string }) =>
  db
    .selectFrom('orgs as child')
    .innerJoin('orgs', (join) =>
      join.on((eb) => eb('orgs.id', 'in', [eb.ref('child.id'), eb.ref('child.parentOrgId')])),
    )
    .selectAll('orgs')
    .where('child.id', '=', id),
);

export const findOrg = async (db: Db, id: string): Promise<OrgRow> => found((await orgsWithIds(db, { ids: [id] }))[0]);

const partiesOf = (seller: OrgRow | undefined, buyer: OrgRow | undefined): Parties => ({
  seller: found(seller),
  buyer: found(buyer),
  sellerOrgId: found(seller).id,
  buyerOrgId: found(buyer).id,
});

export async function findParties(db: Db, { sellerOrgId, buyerOrgId }: Trade): Promise<Parties> {
  const orgs = await orgsWithIds(db, { ids: [sellerOrgId, buyerOrgId] });
  return partiesOf(
    orgs.find(({ id }) => id === sellerOrgId),
    orgs.find(({ id }) => id === buyerOrgId),
  );
}

/**
 * A command that only takes from the seller's existing stock may share the seller's lock with its like, since `Shelf`
 * also locks each item. So a seller's orders wait for each other only where they have a product in common.
 */
export type Locking = 'both' | 'buyer' | 'sharingSeller';

/** An organisation's lock guards its stock, and its orders, accounts and documents as a buyer. */
export async function lockTrade(tx: Command, { sellerOrgId, buyerOrgId }: Trade, which: Locking = 'both') {
  for (const id of which === 'buyer' ? [buyerOrgId] : [sellerOrgId, buyerOrgId].sort())
    await tx.db.lock('orgs', [id], { shared: which === 'sharingSeller' && id === sellerOrgId });
}

export async function lockParties(tx: Command, trade: Trade, which?: Locking): Promise<Parties> {
  await lockTrade(tx, trade, which);
  return findParties(tx.db, trade);
}

/** The buyer itself, its rep or its seller. */
export const ordersFor = (caller: Caller, { buyer, seller }: Parties): boolean =>
  actsAs(caller, buyer.id) || represents(caller, buyer) || actsAs(caller, seller.id);

/** A buyer and its present seller, for those who may order for it and for the admin. */
export async function findBuyer({ db, caller }: Reader, buyerOrgId = caller.orgId): Promise<Parties> {
  const orgs = await orgAndParent(db, { id: buyerOrgId });
  const parties = partiesOf(
    orgs.find(({ id }) => id !== buyerOrgId),
    orgs.find(({ id }) => id === buyerOrgId),
  );
  allowOnly(ordersFor(caller, parties) || caller.role === 'admin');
  return parties;
}

export const isInterState = ({ seller, buyer }: Parties): boolean => seller.stateCode !== buyer.stateCode;

/** Tells everyone who can see this pair's trade that a topic has changed. */
export function announce(tx: Command, topic: Topic, { seller, buyer }: Parties): void {
  const channels: Channel[] = ['admins', `org:${seller.id}`, `org:${buyer.id}`];
  if (buyer.type === 'retailer' && buyer.territory) channels.push(`territory:${buyer.territory}`);
  tx.changed(topic, channels);
}
