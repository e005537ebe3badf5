import { found, periodOf, refuse, type Input, type PartnerType } from '@dms/domain/core';
import {
  incentiveRuleRefusals,
  type IncentiveRule,
  type IncentiveRuleDetail,
  type incentiveRuleRoutes,
} from '@dms/domain/incentives';
import { previousPeriod } from '@dms/domain/reports';
import { sql } from 'kysely';
import type { Command, Reader } from '../../platform/commands';
import { anyOf, matches, pageBy } from '../../platform/database';
import { newId } from '../../platform/ids';
import { allowOnly } from '../access';
import { countSoFar, lockPartners, uncount } from './recount';

type Terms = Input<typeof incentiveRuleRoutes.create>;

const stateOn = (today: string) => sql<IncentiveRule['state']>`case
  when "firstPeriod" > ${periodOf(today)} then 'upcoming' when "lastPeriod" < ${periodOf(today)} then 'ended' else 'running' end`;

const rules = ({ db, today }: Reader) => db.selectFrom('incentiveRules').selectAll().select(stateOn(today).as('state'));

const findRule = async (reader: Reader, id: string) =>
  found(await rules(reader).where('id', '=', id).executeTakeFirst());

export function listRules(reader: Reader, input: Input<typeof incentiveRuleRoutes.list>) {
  const matching = rules(reader).where(matches(input.q, ['name']));
  return pageBy(input.state ? matching.where(stateOn(reader.today), '=', input.state) : matching, input, ['id']);
}

export async function getRule(reader: Reader, { id }: { id: string }): Promise<IncentiveRuleDetail> {
  const rule = await findRule(reader, id);
  allowOnly(reader.caller.role === 'admin' || rule.orgTypes.includes(reader.caller.orgType as PartnerType));
  const products = await reader.db
    .selectFrom('incentiveProducts')
    .innerJoin('products', 'products.id', 'productId')
    .select(['id', 'sku', 'name'])
    .where('ruleId', '=', id)
    .orderBy('name')
    .execute();
  return { ...rule, products, openPeriod: periodOf(reader.today) };
}

async function startRule(tx: Command, id: string, terms: Terms): Promise<IncentiveRule> {
  const { name, firstPeriod = periodOf(tx.today), lastPeriod = null } = terms;
  if (firstPeriod < periodOf(tx.today)) throw incentiveRuleRefusals.ruleInPast().at('firstPeriod');
  if (lastPeriod && lastPeriod < firstPeriod) throw incentiveRuleRefusals.ruleEndsTooEarly().at('lastPeriod');
  const productIds = [...new Set(terms.productIds)];
  const known = await tx.db.selectFrom('products').select('id').where(anyOf('id', productIds)).execute();
  if (known.length < productIds.length) throw refuse.notAllowed().at('productIds');

  const rule = {
    id,
    name,
    firstPeriod,
    lastPeriod,
    orgTypes: [...new Set(terms.orgTypes)],
    allProducts: productIds.length === 0,
    slabs: [...terms.slabs].sort((a, b) => a.from - b.from),
  };
  await tx.db.insertRows('incentiveRules', [rule]);
  await tx.db.insertRows(
    'incentiveProducts',
    productIds.map((productId) => ({ ruleId: id, productId })),
  );
  await countSoFar(tx, rule);
  tx.concerns({ id, label: name });
  tx.changed('incentives', ['everyone']);
  return findRule(tx, id);
}

export async function createRule(tx: Command, terms: Terms): Promise<IncentiveRule> {
  await lockPartners(tx);
  return startRule(tx, newId(), terms);
}

/** A rule that earlier months were worked out by stays on record for them. */
export async function withdrawRule(tx: Command, { id }: { id: string }): Promise<{ isKept: boolean }> {
  await lockPartners(tx);
  const rule = await findRule(tx, id);
  if (rule.state === 'ended') throw incentiveRuleRefusals.ruleEnded();
  await uncount(tx, id);
  const period = periodOf(tx.today);
  const isKept = rule.firstPeriod < period;
  if (isKept) {
    await tx.db.updateRows('incentiveRules', ['id'], [{ id, lastPeriod: previousPeriod(period) }]);
  } else {
    await tx.db.deleteFrom('incentiveProducts').where('ruleId', '=', id).execute();
    await tx.db.deleteFrom('incentiveRules').where('id', '=', id).execute();
  }
  tx.concerns({ id, label: rule.name });
  tx.changed('incentives', ['everyone']);
  return { isKept };
}

export async function replaceRule(tx: Command, { id, ...terms }: Input<typeof incentiveRuleRoutes.replace>) {
  const { isKept } = await withdrawRule(tx, { id });
  return startRule(tx, isKept ? newId() : id, terms);
}
