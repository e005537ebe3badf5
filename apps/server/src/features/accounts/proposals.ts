import { DEFAULT_CREDIT_DAYS, proposalRefusals, type Proposal, type proposalRoutes } from '@dms/domain/accounts';
import { found, phrase, type Input, type Phrase } from '@dms/domain/core';
import type { Command, Reader } from '../../platform/commands';
import { matches, pageBy, type Row } from '../../platform/database';
import { newId } from '../../platform/ids';
import { notifyAdmins, notifyUsers } from '../notifications';
import { createOrg } from './save-org';

function visibleProposals({ db, caller }: Reader) {
  const proposals = db
    .selectFrom('proposals')
    .innerJoin('users', 'users.id', 'proposedByUserId')
    .leftJoin('orgs as seller', 'seller.id', 'proposals.parentOrgId')
    .selectAll('proposals')
    .select(['users.name as proposedByName', 'seller.name as sellerName']);
  if (caller.role === 'admin') return proposals;
  return caller.role === 'salesRep'
    ? proposals.where('proposedByUserId', '=', caller.userId)
    : proposals.where('proposedByOrgId', '=', caller.orgId);
}

export const getProposal = async (reader: Reader, { id }: { id: string }) =>
  found(await visibleProposals(reader).where('proposals.id', '=', id).executeTakeFirst());

export function listProposals(reader: Reader, input: Input<typeof proposalRoutes.list>) {
  const proposals = visibleProposals(reader).where(matches(input.q, ['proposals.name', 'proposals.phone']));
  return pageBy(input.status ? proposals.where('status', '=', input.status) : proposals, input, ['proposals.id']);
}

/** A rep's shop goes to the distributor that serves most of the territory, unless the admin chooses another. */
async function placeInTerritory({ db, caller: { territory } }: Command) {
  if (!territory) throw proposalRefusals.noTerritory();
  const busiest = await db
    .selectFrom('orgs')
    .select('parentOrgId')
    .where('territory', '=', territory)
    .where('type', '=', 'retailer')
    .groupBy('parentOrgId')
    .orderBy((eb) => eb.fn.countAll(), 'desc')
    .orderBy('parentOrgId')
    .limit(1)
    .executeTakeFirst();
  return { territory, parentOrgId: busiest?.parentOrgId ?? null, creditLimit: 0, creditDays: DEFAULT_CREDIT_DAYS };
}

function proposalChanged(tx: Command, { id, name, proposedByOrgId, proposedByUserId }: Row<'proposals'>): void {
  tx.concerns({ id, label: name, sellerOrgId: proposedByOrgId });
  tx.changed('partners', ['admins', `org:${proposedByOrgId}`, `user:${proposedByUserId}`]);
}

export async function proposePartner(tx: Command, input: Input<typeof proposalRoutes.create>): Promise<Proposal> {
  const { creditLimit = 0, creditDays = DEFAULT_CREDIT_DAYS, ...details } = input;
  const { role, orgId, userId } = tx.caller;
  const id = newId();
  await tx.db.insertRows('proposals', [
    {
      ...details,
      ...(role === 'salesRep' ? await placeInTerritory(tx) : { parentOrgId: orgId, creditLimit, creditDays }),
      id,
      status: 'Pending',
      type: role === 'superStockist' ? 'distributor' : 'retailer',
      proposedByUserId: userId,
      proposedByOrgId: orgId,
      createdAt: tx.now,
    },
  ]);
  const proposal = await getProposal(tx, { id });
  proposalChanged(tx, proposal);
  await notifyAdmins(tx, {
    kind: 'proposal',
    refId: id,
    title: phrase('New partner to approve', 'स्वीकृति के लिए नया पार्टनर'),
    body: phrase(`${details.name} has been proposed`, `${details.name} का प्रस्ताव आया है`),
  });
  return proposal;
}

async function lockPending(tx: Command, id: string): Promise<Row<'proposals'>> {
  await tx.db.lock('proposals', [id]);
  const proposal = await getProposal(tx, { id });
  if (proposal.status !== 'Pending') throw proposalRefusals.proposalDecided();
  proposalChanged(tx, proposal);
  return proposal;
}

const tellProposer = (tx: Command, { id, proposedByUserId }: Row<'proposals'>, title: Phrase, body: Phrase) =>
  notifyUsers(tx, [proposedByUserId], { kind: 'proposal', refId: id, title, body });

export async function approveProposal(tx: Command, { id, ...partner }: Input<typeof proposalRoutes.approve>) {
  const proposal = await lockPending(tx, id);
  const org = await createOrg(tx, partner);
  await tx.db.updateRows('proposals', ['id'], [{ id, status: 'Approved', orgId: org.id }]);
  tellProposer(
    tx,
    proposal,
    phrase('Proposal approved', 'प्रस्ताव स्वीकृत'),
    phrase(`${proposal.name} is now a partner`, `${proposal.name} अब पार्टनर है`),
  );
  return org;
}

export async function rejectProposal(tx: Command, { id, reason }: Input<typeof proposalRoutes.reject>) {
  const proposal = await lockPending(tx, id);
  await tx.db.updateRows('proposals', ['id'], [{ id, status: 'Rejected', reason }]);
  const why = `${proposal.name}: ${reason}`;
  tellProposer(tx, proposal, phrase('Proposal rejected', 'प्रस्ताव अस्वीकृत'), phrase(why, why));
  return getProposal(tx, { id });
}
