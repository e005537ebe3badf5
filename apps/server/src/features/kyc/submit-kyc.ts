import { phrase, type Input } from '@dms/domain/core';
import { kycRefusals, taxIdProblem, type KycDocument, type kycRoutes } from '@dms/domain/kyc';
import type { Command } from '../../platform/commands';
import { notifyAdmins } from '../notifications';
import { attachUpload, releaseUpload } from '../uploads';
import { lockKyc, saveKyc } from './save-kyc';

export async function submitKyc(tx: Command, { docs: chosen, ...details }: Input<typeof kycRoutes.submit>) {
  const { orgId } = tx.caller;
  const record = await lockKyc(tx, orgId);
  if (record.status === 'Approved') throw kycRefusals.kycAlreadyApproved();
  const problem = taxIdProblem(details.taxId, record);
  if (problem) throw kycRefusals.unfitTaxId(problem).at('taxId');

  const docs: KycDocument[] = [];
  for (const { type, uploadId } of chosen) {
    if (record.docs.some(({ id, state }) => id === uploadId && state === 'Rejected'))
      throw kycRefusals.documentRejected().at('docs');
    docs.push({ ...(await attachUpload(tx, uploadId, { orgIds: [orgId], ownersOnly: true })), type, state: 'Pending' });
  }
  for (const { id } of record.docs) await releaseUpload(tx, id);

  await notifyAdmins(tx, {
    kind: 'kyc',
    refId: orgId,
    title: phrase('KYC to review', 'जाँच के लिए KYC'),
    body: phrase(`${record.orgName} submitted its KYC`, `${record.orgName} ने अपना KYC जमा किया`),
  });
  return saveKyc(tx, { ...record, ...details, docs, status: 'Submitted', reason: null, onPaper: false });
}
