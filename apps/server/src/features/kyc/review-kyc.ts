import { isGstin, phrase, type Input } from '@dms/domain/core';
import { kycRefusals, kycStatusNames, taxIdProblem, type KycRecord, type kycRoutes } from '@dms/domain/kyc';
import type { Command } from '../../platform/commands';
import { notify } from '../notifications';
import { lockKyc, saveKyc } from './save-kyc';

type Decision = Input<typeof kycRoutes.approve>;

async function lockAsRead(tx: Command, { orgId, version }: Decision): Promise<KycRecord> {
  const record = await lockKyc(tx, orgId);
  if (record.version !== version) throw kycRefusals.kycChanged();
  return record;
}

async function decide(tx: Command, record: KycRecord & { reason: string }): Promise<KycRecord> {
  const { en, hi } = kycStatusNames[record.status];
  const title = phrase(`KYC ${en.toLowerCase()}`, `KYC ${hi}`);
  const body = phrase(`${title.en}: ${record.reason}`, `${title.hi}: ${record.reason}`);
  await notify(tx, record.orgId, { kind: 'kyc', refId: record.orgId, title, body });
  return saveKyc(tx, record);
}

export async function approveKyc(tx: Command, decision: Decision) {
  const record = await lockAsRead(tx, decision);
  const { orgId, status, businessName, taxId, address } = record;
  if (status !== 'Submitted' || !taxId) throw kycRefusals.kycNotSubmitted();
  // The partner's state or GSTIN may have been edited since it submitted.
  const problem = taxIdProblem(taxId, record);
  if (problem) throw kycRefusals.unfitTaxId(problem);

  const gstin = isGstin(taxId) ? taxId : null;
  await tx.db.updateRows('orgs', ['id'], [{ id: orgId, name: businessName, gstin, address }]);
  const docs = record.docs.map((doc) => ({ ...doc, state: 'Approved' as const }));
  return decide(tx, { ...record, docs, status: 'Approved', reason: decision.reason });
}

export async function rejectKyc(tx: Command, decision: Input<typeof kycRoutes.reject>) {
  const record = await lockAsRead(tx, decision);
  if (record.status !== 'Submitted' && record.status !== 'Approved') throw kycRefusals.kycNotSubmitted();
  const docs = record.docs.map((doc) =>
    decision.rejectedDocIds.includes(doc.id) ? { ...doc, state: 'Rejected' as const } : doc,
  );
  return decide(tx, { ...record, docs, status: 'Rejected', reason: decision.reason, onPaper: false });
}

export async function verifyOnPaper(tx: Command, decision: Decision) {
  const record = await lockAsRead(tx, decision);
  if (record.status === 'Approved') throw kycRefusals.kycAlreadyApproved();
  return decide(tx, { ...record, status: 'Approved', reason: decision.reason, onPaper: true });
}
