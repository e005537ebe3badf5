import { partnerTypes } from '@dms/domain/core';
import { firstRunSteps, type FirstRunStep } from '@dms/domain/imports';
import type { SelectQueryBuilder } from 'kysely';
import type { Reader } from '../../platform/commands';

export async function readFirstRun({ db, caller }: Reader): Promise<{ done: FirstRunStep[] }> {
  const proofs: Record<FirstRunStep, Pick<SelectQueryBuilder<never, never, object>, 'executeTakeFirst'>> = {
    company: db.selectFrom('orgs').select('id').where('id', '=', caller.orgId).where('gstin', 'is not', null),
    products: db.selectFrom('products').select('id').limit(1),
    partners: db.selectFrom('orgs').select('id').where('parentOrgId', '=', caller.orgId).limit(1),
    logins: db.selectFrom('users').select('id').where('role', 'in', partnerTypes).limit(1),
    stock: db.selectFrom('stockItems').select('productId').where('onHand', '>', 0).limit(1),
    order: db.selectFrom('orders').select('id').limit(1),
  };
  const done: FirstRunStep[] = [];
  for (const step of firstRunSteps) if (await proofs[step].executeTakeFirst()) done.push(step);
  return { done };
}
