import { describeProblem, field } from '@dms/domain/core';
import { readPieces, Unreadable } from '@dms/domain/imports';
import type { ProductRow } from '../../catalog';
import type { Entry, Review } from '../review';

/** A row's quantity, which may be in cases of its product. */
export function piecesIn(review: Review<'stock' | 'order'>, entry: Entry<'stock' | 'order'>, product: ProductRow) {
  const pieces = readPieces(entry.values.qty ?? '0', product, review.spelling);
  if (pieces instanceof Unreadable) return review.refuse(entry, 'qty', pieces.sentence);
  const issue = field.pieces.safeParse(pieces).error?.issues[0];
  return issue ? review.refuse(entry, 'qty', describeProblem(issue)) : pieces;
}
