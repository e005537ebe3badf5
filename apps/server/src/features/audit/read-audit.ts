import { describeInput, type AuditEntry, type auditRoutes } from '@dms/domain/audit';
import { addDays, phrase, startOfDate, type Input, type Page } from '@dms/domain/core';
import { type Reader } from '../../platform/commands';
import { anyOf, matches, pageBy, pageFrom } from '../../platform/database';
import { ownOrgOr } from '../access';
import type { Deeds } from './deeds';

export type Query = Input<typeof auditRoutes.list>;

const MAX_SEARCH_WORDS = 8;
const theServer = phrase('The server', 'सर्वर');

function entriesMatching(deeds: Deeds, { db }: Reader, { q = '', userId, recordId, from, to }: Query) {
  let entries = db
    .selectFrom('auditEntries')
    .leftJoin('users as actor', 'actor.id', 'auditEntries.userId')
    .leftJoin('orgs as actorOrg', 'actorOrg.id', 'actor.orgId')
    .leftJoin('users as account', 'account.id', 'recordId')
    .select(['auditEntries.id', 'at', 'action', 'recordId', 'label', 'input', 'account.name as accountName'])
    .select(['actor.name as byName', 'actor.orgId as byOrgId', 'actorOrg.name as byOrgName']);
  // Inputs are not searched: a match would tell the other party what they hold.
  const searched = ['label', 'action', 'actor.name', 'actorOrg.name', 'account.name'];
  for (const word of q.split(/\s+/).filter(Boolean).slice(0, MAX_SEARCH_WORDS))
    entries = entries.where((eb) => eb.or([matches(word, searched), anyOf('action', deeds.mentioning(word))]));
  if (userId) entries = entries.where('auditEntries.userId', '=', userId);
  if (recordId) entries = entries.where('recordId', '=', recordId);
  if (from) entries = entries.where('at', '>=', startOfDate(from));
  if (to) entries = entries.where('at', '<', startOfDate(addDays(to, 1)));
  return entries;
}

/** An organisation's entries as seller and as buyer each come in order from an index, and are merged. */
async function pageOfEntries(deeds: Deeds, reader: Reader, query: Query) {
  const entries = entriesMatching(deeds, reader, query);
  if (reader.caller.role === 'admin' && !query.orgId) return pageBy(entries, query, ['auditEntries.id']);
  const orgId = ownOrgOr(reader.caller, query.orgId);
  const oneMore = { ...query, limit: query.limit + 1 };
  const asSeller = await pageBy(entries.where('sellerOrgId', '=', orgId), oneMore, ['auditEntries.id']);
  const asBuyer = await pageBy(entries.where('buyerOrgId', '=', orgId).where('sellerOrgId', '!=', orgId), oneMore, [
    'auditEntries.id',
  ]);
  const merged = [...asSeller.items, ...asBuyer.items].sort((a, b) => (a.id < b.id ? 1 : -1));
  return pageFrom(merged, query.limit, ({ id }) => [id]);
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
