import type { Page, PageRequest } from '@dms/domain/core';
import { expressionBuilder, sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Reader } from '../../platform/commands';
import { anyOf, matches, pageOfAll, unindexed, withRows, wordsOf, type Operand } from '../../platform/database';
import type { Tables } from '../../schema';
import type { Trade } from './parties';
import { retailersOf } from './visibility';

type TradeTable = { [Name in keyof Tables]: Tables[Name] extends Trade & { id: string } ? Name : never }[keyof Tables];
type Condition = Expression<SqlBool>;

export interface TradeList<Name extends TradeTable> {
  table: Name;
  /** The table's rows that pass the list's filters, with nothing joined or selected. */
  wanted: SelectQueryBuilder<Tables, Name, object>;
  /** The filters keep to a partial index that leads with the buyer, such as that of unpaid bills. */
  areFew?: boolean;
  /** Newest by date, and not by when each was entered. */
  byDate?: boolean;
  /** Only those in which the caller has this part. */
  callerAs?: keyof Trade;
  /** Only those in which this organisation has either part. */
  withOrgId?: string;
  /** What a search looks in, besides the two parties' names. */
  numbers?: readonly Operand[];
}

/** One organisation's documents as buyer or as seller, which an index holds in order. */
type Side = [part: keyof Trade, orgId: string];

const eb = expressionBuilder<Tables, 'tradeAccounts'>();
const parts = ['buyerOrgId', 'sellerOrgId'] as const;

/** A word in more names than this is common enough to fill a page from the newest documents. */
const MOST_NAMED = 500;

/** A rep's or a partner's. */
const accountsOf = ({ db, caller }: Reader) =>
  db
    .selectFrom('tradeAccounts')
    .where(
      caller.role === 'salesRep'
        ? eb('buyerOrgId', 'in', retailersOf(caller))
        : eb.or(parts.map((part) => eb(part, '=', caller.orgId))),
    );

/** The sides that hold all of a list, or none for the whole network. */
async function sidesOf(reader: Reader, callerAs?: keyof Trade, withOrgId?: string) {
  const { caller } = reader;
  if (caller.role === 'salesRep') {
    if (callerAs) return [];
    const sellers = await accountsOf(reader).select(unindexed('sellerOrgId').as('id')).distinct().execute();
    return sellers.map(({ id }): Side => ['sellerOrgId', id]);
  }
  const orgId = caller.role === 'admin' && !callerAs ? withOrgId : caller.orgId;
  return orgId ? (callerAs ? [callerAs] : parts).map((part): Side => [part, orgId]) : undefined;
}

/** Those of the caller's trading partners whose name holds a word, unless they are many. */
async function namedBy(reader: Reader, word: string): Promise<Word['named']> {
  const { db, caller } = reader;
  let orgs = db
    .selectFrom('orgs')
    .select(['id', 'type'])
    .where(matches(word, ['name']));
  if (caller.role !== 'admin') {
    const accounts = accountsOf(reader);
    orgs = orgs.where('id', 'in', accounts.select('buyerOrgId as id').union(accounts.select('sellerOrgId as id')));
  }
  const named = await orgs.limit(MOST_NAMED + 1).execute();
  if (named.length > MOST_NAMED) return undefined;
  const idsOf = (part: keyof Trade) =>
    named.filter(({ type }) => type !== (part === 'buyerOrgId' ? 'company' : 'retailer')).map(({ id }) => id);
  return parts.map((part) => ({ part, ids: idsOf(part) })).filter(({ ids }) => ids.length > 0);
}

interface Word {
  word: string;
  /** The few organisations that it names, under each part that they can have. */
  named: { part: keyof Trade; ids: string[] }[] | undefined;
}

function hasWord({ word, named }: Word, numbers: readonly Operand[]): Condition {
  const inNames = named
    ? named.map(({ part, ids }) => anyOf(unindexed(part), ids))
    : parts.map((part) => matches(word, [eb.selectFrom('orgs').select('name').whereRef('orgs.id', '=', part)]));
  return eb.or([...inNames, matches(word, numbers)]);
}

const hasEvery = (words: Word[], numbers: readonly Operand[]) => eb.and(words.map((word) => hasWord(word, numbers)));

/**
 * The whole network's documents are too many to read through, so a search starts from the partners that a word names.
 * It reads every number only if it holds a digit, and otherwise those of the company's own documents.
 */
function searchesOfNetwork({ caller }: Reader, words: Word[], numbers: readonly Operand[]): Condition[] {
  const rare = words.find(({ named }) => named);
  if (!rare?.named) return [hasEvery(words, numbers)];
  const { word, named } = rare;
  const whose = words.some(({ word }) => /\d/.test(word)) ? [] : [eb('sellerOrgId', '=', caller.orgId)];
  const starts = [
    ...named.map(({ part, ids }) => anyOf(part, ids)),
    ...(numbers.length > 0 ? [eb.and([...whose, matches(word, numbers)])] : []),
  ];
  const others = words.filter((other) => other !== rare);
  return starts.map((start) => eb.and([start, hasEvery(others, numbers)]));
}

const buyersOf = (sellerOrgId: string) =>
  eb.selectFrom('tradeAccounts as account').select('account.buyerOrgId').where('account.sellerOrgId', '=', sellerOrgId);

/** A seller's rows, for a table whose index leads with the buyer. */
export const soldThroughBuyers = (sellerOrgId: string): Condition =>
  eb.and([eb('buyerOrgId', 'in', buyersOf(sellerOrgId)), eb(unindexed('sellerOrgId'), '=', sellerOrgId)]);

/**
 * A page of the documents that a caller may read, newest first. Its ids come from indexes alone, a side at a time, so
 * that no history is sorted. Only then is `shown` read, which is the same table with what the list shows of it.
 */
export async function pageOfTrade<
  Name extends TradeTable,
  Schema,
  From extends keyof Schema,
  Item extends { id: string },
>(
  reader: Reader,
  { table, wanted, areFew, byDate, callerAs, withOrgId, numbers = [] }: TradeList<Name>,
  shown: SelectQueryBuilder<Schema, From, Item>,
  request: PageRequest & { q?: string },
): Promise<Page<Item>> {
  const { db, caller } = reader;
  const [sides, words] = await Promise.all([
    sidesOf(reader, callerAs, withOrgId),
    Promise.all(wordsOf(request.q).map(async (word) => ({ word, named: await namedBy(reader, word) }))),
  ]);
  const conditions = sides ? [hasEvery(words, numbers)] : [];
  if (caller.role === 'salesRep') conditions.push(eb(unindexed('buyerOrgId'), 'in', retailersOf(caller)));
  if (withOrgId) conditions.push(eb.or(parts.map((part) => eb(unindexed(part), '=', withOrgId))));
  const starts =
    sides?.map(([part, id]) => (areFew && part === 'sellerOrgId' ? soldThroughBuyers(id) : eb(part, '=', id))) ??
    searchesOfNetwork(reader, words, numbers);

  const columns = byDate ? ['date', 'id'] : ['id'];
  // An index that gives the order would be preferred to the small one.
  const keys = wanted.select(
    columns.map((column) => (areFew ? unindexed(column) : sql.ref<string>(column)).as(column)),
  );
  const queries = starts.map((start) =>
    db
      .selectFrom(
        keys
          .where(eb.and([start, ...conditions]))
          .$castTo<{ id: string }>()
          .as('keys'),
      )
      .selectAll(),
  );
  return withRows(await pageOfAll(queries, request, columns), shown, `${table}.id`);
}
