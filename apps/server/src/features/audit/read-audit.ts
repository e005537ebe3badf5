import { describeInput, type AuditEntry, type auditRoutes } from '@dms/domain/audit';
import { addDays, phrase, startOfDate, type Input, type Page } from '@dms/domain/core';
import { expressionBuilder } from 'kysely';
import type { Reader } from '../../platform/commands';
import { anyOf, matches, pageOfAll, wordsOf, type Db } from '../../platform/database';
import type { Tables } from '../../schema';
import { ownOrgOr } from '../access';
import type { Deeds } from './deeds';

export type Query = Input<typeof auditRoutes.list>;

const theServer = phrase('The server', 'सर्वर');

/** Inputs are not searched: a match would tell the other party what they hold. */
function mentions(deeds: Deeds, db: Db, word: string) {
  const users = db.selectFrom('users').select('users.id');
  const named = users.where(matches(word, ['users.name']));
  const ofNamedOrgs = users.where(
    'orgId',
    'in',
    db
      .selectFrom('orgs')
      .select('orgs.id')
      .where(matches(word, ['orgs.name'])),
  );
  const eb = expressionBuilder<Tables, 'auditEntries'>();
  return eb.or([
    matches(word, ['label', 'action']),
    anyOf('action', deeds.mentioning(word)),
    eb('userId', 'in', named.union(ofNamedOrgs)),
    eb('recordId', 'in', named),
  ]);
}

function pageOfEntries(deeds: Deeds, { db, caller }: Reader, query: Query) {
  const { q, userId, recordId, from, to } = query;
  let entries = db
    .selectFrom('auditEntries')
    .leftJoin('users as actor', 'actor.id', 'auditEntries.userId')
    .leftJoin('orgs as actorOrg', 'actorOrg.id', 'actor.orgId')
    .leftJoin('users as account', 'account.id', 'recordId')
    .select(['auditEntries.id', 'at', 'action', 'recordId', 'label', 'input', 'account.name as accountName'])
    .select(['actor.name as byName', 'actor.orgId as byOrgId', 'actorOrg.name as byOrgName']);
  for (const word of wordsOf(q)) entries = entries.where(mentions(deeds, db, word));
  if (userId) entries = entries.where('userId', '=', userId);
  if (recordId) entries = entries.where('recordId', '=', recordId);
  if (from) entries = entries.where('at', '>=', startOfDate(from));
  if (to) entries = entries.where('at', '<', startOfDate(addDays(to, 1)));
  const orgId = caller.role === 'admin' && !query.orgId ? undefined : ownOrgOr(caller, query.orgId);
  const sides = orgId ? [entries.where('sellerOrgId', '=', orgId), entries.where('buyerOrgId', '=', orgId)] : [entries];
  return pageOfAll(sides, query, ['at', 'auditEntries.id']);
}

export async function listAudit(deeds: Deeds, reader: Reader, query: Query): Promise<Page<AuditEntry>> {
  const { caller, language } = reader;
  const page = await pageOfEntries(deeds, reader, query);
  const items = page.items.map(({ input, byOrgId, byName, accountName, label, ...entry }) => ({
    ...entry,
    text: deeds.describe(entry.action, language),
    label: accountName ? `${accountName}, ${label}` : label,
    byName: byName ?? theServer[language],
    details: caller.role === 'admin' || byOrgId === caller.orgId ? describeInput(input, language) : [],
  }));
  return { ...page, items };
}
