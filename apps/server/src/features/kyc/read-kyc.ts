import type { Input } from '@dms/domain/core';
import type { KycRecord, kycRoutes } from '@dms/domain/kyc';
import type { Reader } from '../../platform/commands';
import { matches, pageBy } from '../../platform/database';
import { allowOnly, findOrg } from '../access';

/** Before anything is submitted, the record is what the company knows of the partner. */
export async function getKyc({ db }: Reader, { orgId }: { orgId: string }): Promise<KycRecord> {
  const { name, type, kycStatus, stateCode, gstin, address, createdAt } = await findOrg(db, orgId);
  allowOnly(type !== 'company');
  const record = (await db.selectFrom('kycRecords').selectAll().where('orgId', '=', orgId).executeTakeFirst()) ?? {
    businessName: name,
    taxId: gstin,
    address,
    docs: [],
    reason: null,
    onPaper: kycStatus === 'Approved',
    version: 0,
    updatedAt: createdAt,
  };
  return { ...record, orgId, orgName: name, orgType: type, status: kycStatus, stateCode, gstin, orgAddress: address };
}

export async function getOwnKyc(reader: Reader): Promise<KycRecord> {
  const record = await getKyc(reader, reader.caller);
  return reader.caller.staff ? { ...record, taxId: record.gstin, docs: [] } : record;
}

export async function listKyc({ db }: Reader, input: Input<typeof kycRoutes.list>) {
  const partners = db
    .selectFrom('orgs')
    .leftJoin('kycRecords', 'kycRecords.orgId', 'orgs.id')
    .select(['id', 'name', 'type as orgType', 'kycStatus as status'])
    .select(({ fn }) => [
      fn.coalesce('taxId', 'gstin').as('taxId'),
      fn.coalesce('kycRecords.updatedAt', 'createdAt').as('updatedAt'),
    ])
    .where('kycStatus', '=', input.status)
    .where('type', input.type ? '=' : '!=', input.type ?? 'company')
    .where(matches(input.q, ['name', 'taxId']));
  const page = await pageBy(partners, input, ['name', 'id'], 'asc');
  return { ...page, items: page.items.map(({ id, name, ...rest }) => ({ ...rest, orgId: id, orgName: name })) };
}
