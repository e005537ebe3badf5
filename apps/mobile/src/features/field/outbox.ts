import { businessDate } from '@dms/domain/core';
import { visitRoutes, type NoOrderVisit } from '@dms/domain/field';
import { call, createUserStore, newKey } from '../../platform';
import { linesToOrder, useDrafts, type Draft } from '../cart';

export interface UnsentVisit {
  key: string;
  shopName: string;
  visit: NoOrderVisit & { date: string };
}

/** Visits without an order that the server has yet to take, by shop and day. */
const useVisits = createUserStore<Record<string, UnsentVisit | undefined>>('unsentVisits', () => ({}));

const placeOf = ({ visit }: UnsentVisit) => `${visit.shopOrgId}/${visit.date}`;

export function keepVisit(shopName: string, visit: NoOrderVisit): UnsentVisit {
  const unsent = { key: newKey(), shopName, visit: { ...visit, date: businessDate(new Date()) } };
  useVisits.setState({ [placeOf(unsent)]: unsent });
  return unsent;
}

export const dropVisit = (unsent: UnsentVisit) => useVisits.setState({ [placeOf(unsent)]: undefined });

export async function sendVisit(unsent: UnsentVisit, { refetch = true } = {}): Promise<void> {
  await call(visitRoutes.endWithoutOrder, unsent.visit, { key: unsent.key, refetch });
  dropVisit(unsent);
}

/** All that the rep has written and the server has not. */
export function useOutbox() {
  const drafts = Object.values(useDrafts()).filter((draft): draft is Draft => linesToOrder(draft).length > 0);
  const visits = Object.values(useVisits()).filter((visit) => visit !== undefined);
  return { drafts, visits, count: drafts.length + visits.length };
}
