import { rowProblems } from '@dms/domain/imports';
import type { OrgRow } from '../../access';
import type { Entry, Review } from '../review';
import type { Logins } from './logins';

/** A rep's row in a sheet of partners makes a login at the company, and nothing else. */
export function planRep(
  review: Review<'partners'>,
  logins: Logins,
  entry: Entry<'partners'>,
  company: OrgRow,
  territory?: string,
) {
  if (!entry.values.email && !review.need(entry, 'login')) return;
  const isNew = logins.ask(entry, company, 'salesRep', territory);
  if (!isNew && territory && territory !== logins.userOf(entry)?.territory)
    review.refuse(entry, 'territory', rowProblems.changeUnderUsers);
  if (!review.refusedRows.has(entry.number)) review.settle(entry, isNew ? 'created' : 'unchanged');
}
