import type { orgRoutes } from '@dms/domain/accounts';
import type { Input } from '@dms/domain/core';
import { sql } from 'kysely';
import type { Reader } from '../../platform/commands';
import { matches, pageBy, type Db } from '../../platform/database';
import { visibleOrgs } from '../access';

const ofOrgs = (db: Db) =>
  db.selectFrom('orgs').select('territory as name').distinct().where('territory', 'is not', null);

const ofReps = (db: Db) =>
  db.selectFrom('users').select('territory as name').where('role', '=', 'salesRep').where('territory', 'is not', null);

export function listTerritories({ db, caller }: Reader, input: Input<typeof orgRoutes.territories>) {
  const ofPartners = ofOrgs(db).where(visibleOrgs(caller));
  const names = db
    .selectFrom((caller.role === 'admin' ? ofPartners.union(ofReps(db)) : ofPartners).as('territories'))
    .select('name')
    .where(matches(input.q, ['name']))
    .$castTo<{ name: string }>();
  return pageBy(names, input, ['name'], 'asc');
}

/** Territories match by name, so "pune" takes the spelling of a "Pune" that is already in use. */
export async function withKnownTerritory<Details extends { territory?: string | null }>(
  db: Db,
  details: Details,
): Promise<Details> {
  const { territory } = details;
  if (!territory || (await ofOrgs(db).where('territory', '=', territory).limit(1).executeTakeFirst())) return details;
  const known = await db
    .selectFrom(ofOrgs(db).union(ofReps(db)).as('territories'))
    .select('name')
    .where(sql`lower(name)`, '=', sql`lower(cast(${territory} as text))`)
    .executeTakeFirst();
  return { ...details, territory: known?.name ?? territory };
}
