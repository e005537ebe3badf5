import type { KycRecord } from '@dms/domain/kyc';
import type { Command } from '../../platform/commands';
import { findOrg } from '../access';
import { announceOrg, lockOrg } from '../accounts';
import { getKyc } from './read-kyc';

export async function lockKyc(tx: Command, orgId: string): Promise<KycRecord> {
  await lockOrg(tx, orgId);
  return getKyc(tx, { orgId });
}

/** Stores the next version. The gate follows on the partner's next request and on its open sockets. */
export async function saveKyc(tx: Command, record: KycRecord): Promise<KycRecord> {
  const { orgId, businessName, taxId, address, docs, reason, onPaper, version, status } = record;
  const changes = { businessName, taxId, address, docs, reason, onPaper, version: version + 1, updatedAt: tx.now };
  await tx.db.upsertRows('kycRecords', [{ orgId, ...changes }], {
    key: ['orgId'],
    set: Object.keys(changes) as (keyof typeof changes)[],
  });
  await tx.db.updateRows('orgs', ['id'], [{ id: orgId, kycStatus: status }]);
  // The partner's seller is no party to its KYC.
  tx.concerns({ id: orgId, label: record.orgName, sellerOrgId: orgId });
  tx.publish({ reauthorize: [`org:${orgId}`] });
  tx.changed('kyc', ['admins', `org:${orgId}`]);
  await announceOrg(tx, await findOrg(tx.db, orgId));
  return getKyc(tx, { orgId });
}
