import { orgRefusals, type Org, type orgRoutes } from '@dms/domain/accounts';
import { found, sellerTypeOf, type Input } from '@dms/domain/core';
import { exposureOf } from '@dms/domain/receivables';
import type { Command, Reader } from '../../platform/commands';
import { newId } from '../../platform/ids';
import { announce, findOrg, findParties, visibleOrgs } from '../access';
import { findAccount, setCreditTerms } from '../receivables';

const noAccount = { creditLimit: 0, creditDays: 0, outstanding: 0, onAccount: 0, openOrders: 0 };

export async function getOrg({ db, caller }: Reader, { id }: { id: string }): Promise<Org> {
  const org = found(
    await db.selectFrom('orgs').selectAll().where('id', '=', id).where(visibleOrgs(caller)).executeTakeFirst(),
  );
  const account = org.parentOrgId ? await findAccount(db, { sellerOrgId: org.parentOrgId, buyerOrgId: id }) : noAccount;
  return { ...org, ...account, exposure: exposureOf(account) };
}

export async function createOrg(tx: Command, input: Input<typeof orgRoutes.create>): Promise<Org> {
  const { creditLimit, creditDays, kycVerified, ...details } = input;
  const seller = await findOrg(tx.db, details.parentOrgId);
  if (seller.type !== sellerTypeOf[details.type]) throw orgRefusals.wrongSellerTier().at('parentOrgId');

  const id = newId();
  await tx.db.insertRows('orgs', [
    { ...details, id, kycStatus: kycVerified ? 'Approved' : 'Draft', createdAt: tx.now },
  ]);
  const trade = { sellerOrgId: seller.id, buyerOrgId: id };
  await setCreditTerms(tx, [{ ...trade, creditLimit, creditDays }]);
  tx.concerns({ id, label: details.name, ...trade });
  announce(tx, 'partners', await findParties(tx.db, trade));
  return getOrg(tx, { id });
}
