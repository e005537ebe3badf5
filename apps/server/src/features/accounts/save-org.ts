import { gstinStateProblem, orgRefusals, type Org, type orgRoutes } from '@dms/domain/accounts';
import { found, formatRupees, phrase, sellerTypeOf, type Input, type OrgType } from '@dms/domain/core';
import type { OrderStatus } from '@dms/domain/orders';
import type { Command } from '../../platform/commands';
import { newId } from '../../platform/ids';
import { orderIs } from '../../schema/unsettled';
import { actsAs, allowOnly, announce, findOrg, findParties, soldThroughBuyers, type OrgRow } from '../access';
import { notify } from '../notifications';
import { findAccount, setCreditTerms } from '../receivables';
import { getOrg } from './read-orgs';
import { withKnownTerritory } from './territories';

export async function lockOrg(tx: Command, id: string): Promise<OrgRow> {
  await tx.db.lock('orgs', [id]);
  return findOrg(tx.db, id);
}

/** Tells all who can see the organisation as `org` has it. A change of seller or territory calls it before and after. */
export async function announceOrg(tx: Command, org: OrgRow): Promise<void> {
  if (!org.parentOrgId) return tx.changed('partners', ['admins']);
  const parties = await findParties(tx.db, { sellerOrgId: org.parentOrgId, buyerOrgId: org.id });
  announce(tx, 'partners', { ...parties, buyer: org });
}

async function orgChanged(tx: Command, id: string): Promise<Org> {
  const org = await findOrg(tx.db, id);
  tx.concerns({ id, label: org.name, sellerOrgId: org.parentOrgId, buyerOrgId: org.parentOrgId && id });
  await announceOrg(tx, org);
  return getOrg(tx, { id });
}

async function findSellerFor({ db }: Command, buyerType: OrgType, sellerOrgId: string): Promise<OrgRow> {
  const seller = await findOrg(db, sellerOrgId);
  if (buyerType === 'company' || seller.type !== sellerTypeOf[buyerType])
    throw orgRefusals.wrongSellerTier().at('parentOrgId');
  return seller;
}

const notYetBilled: OrderStatus[] = ['Placed', 'Approved', 'PartlyDispatched'];

async function refuseIfOpen({ db }: Command, side: 'buyerOrgId' | 'sellerOrgId', id: string, statuses: OrderStatus[]) {
  const open = await db
    .selectFrom('orders')
    .select('number')
    .where((eb) => (side === 'sellerOrgId' ? soldThroughBuyers(id) : eb(side, '=', id)))
    .where(orderIs(...statuses))
    .limit(1)
    .executeTakeFirst();
  if (open) throw orgRefusals.hasOpenOrder(open.number);
}

export async function createOrg(tx: Command, input: Input<typeof orgRoutes.create>): Promise<Org> {
  const { creditLimit, creditDays, kycVerified, ...details } = await withKnownTerritory(tx.db, input);
  const seller = await findSellerFor(tx, details.type, details.parentOrgId);
  const id = newId();
  await tx.db.insertRows('orgs', [
    { ...details, id, kycStatus: kycVerified ? 'Approved' : 'Draft', createdAt: tx.now },
  ]);
  await setCreditTerms(tx, [{ sellerOrgId: seller.id, buyerOrgId: id, creditLimit, creditDays }]);
  return orgChanged(tx, id);
}

export async function updateOrg(tx: Command, input: Input<typeof orgRoutes.update>): Promise<Org> {
  const { id } = input;
  const before = await lockOrg(tx, id);
  const after = { ...before, ...input };
  const changesState = after.stateCode !== before.stateCode;
  const problem = (changesState || after.gstin !== before.gstin) && gstinStateProblem(after);
  if (problem) throw orgRefusals.gstinOfOtherState(problem).at('gstin');
  if (changesState) {
    // An order has already chosen between IGST and CGST with SGST.
    await refuseIfOpen(tx, 'buyerOrgId', id, notYetBilled);
    await refuseIfOpen(tx, 'sellerOrgId', id, notYetBilled);
  }
  await tx.db.updateRows('orgs', ['id'], [{ name: before.name, ...(await withKnownTerritory(tx.db, input)) }]);
  await announceOrg(tx, before);
  tx.changed('me', [`org:${id}`]);
  // Schemes can be limited to a territory.
  if (after.territory !== before.territory) tx.changed('schemes', [`org:${id}`]);
  return orgChanged(tx, id);
}

export async function changeCreditTerms(tx: Command, input: Input<typeof orgRoutes.setCreditTerms>): Promise<Org> {
  const { id, creditLimit } = input;
  const trade = { sellerOrgId: found((await lockOrg(tx, id)).parentOrgId), buyerOrgId: id };
  allowOnly(tx.caller.role === 'admin' || actsAs(tx.caller, trade.sellerOrgId));
  const creditDays = input.creditDays ?? (await findAccount(tx.db, trade)).creditDays;
  await setCreditTerms(tx, [{ ...trade, creditLimit, creditDays }]);
  const limit = formatRupees(creditLimit);
  await notify(tx, id, {
    kind: 'partner',
    refId: id,
    title: phrase('Credit terms changed', 'उधार की शर्तें बदलीं'),
    body: phrase(
      `Your limit is ${limit}, with ${creditDays} days to pay`,
      `आपकी सीमा ${limit} है, भुगतान ${creditDays} दिन में`,
    ),
  });
  return orgChanged(tx, id);
}

export async function moveOrg(tx: Command, input: Input<typeof orgRoutes.move>): Promise<Org> {
  const { id, parentOrgId, creditLimit, creditDays } = input;
  const buyer = await lockOrg(tx, id);
  const seller = await findSellerFor(tx, buyer.type, parentOrgId);
  if (seller.id === buyer.parentOrgId) throw orgRefusals.sameSeller().at('parentOrgId');
  await refuseIfOpen(tx, 'buyerOrgId', id, [...notYetBilled, 'Dispatched']);

  await announceOrg(tx, buyer);
  await tx.db.updateRows('orgs', ['id'], [{ id, parentOrgId }]);
  await setCreditTerms(tx, [{ sellerOrgId: seller.id, buyerOrgId: id, creditLimit, creditDays }]);
  // The old seller's special prices do not bind the new one.
  await tx.db.deleteFrom('prices').where('audience', '=', id).execute();
  tx.publish({ reauthorize: [`org:${id}`] });
  tx.changed('products', [`org:${id}`]);
  tx.changed('availability', [`org:${id}`]);

  const notice = {
    kind: 'partner',
    refId: id,
    title: phrase('Change of seller', 'विक्रेता बदला'),
    body: phrase(`${buyer.name} now buys from ${seller.name}`, `${buyer.name} अब ${seller.name} से ख़रीदेगा`),
  } as const;
  await notify(tx, id, notice);
  await notify(tx, seller.id, notice);
  return orgChanged(tx, id);
}
