import { found, phrase, type Input } from '@dms/domain/core';
import { returnRefusals, type returnRoutes } from '@dms/domain/returns';
import type { Command } from '../../platform/commands';
import { actsAs, allowOnly, announce, lockParties, type Trade } from '../access';
import { notify } from '../notifications';
import { findReturn } from './read-returns';
import { takeBack } from './take-back';

async function lockRequested(tx: Command, id: string, side: keyof Trade) {
  const read = async () => found(await tx.db.selectFrom('returns').selectAll().where('id', '=', id).executeTakeFirst());
  const trade = await read();
  allowOnly(actsAs(tx.caller, trade[side]));
  const parties = await lockParties(tx, trade);
  const request = await read();
  if (request.status !== 'Requested') throw returnRefusals.returnAlreadyAnswered();
  tx.concerns({ id, label: request.number, sellerOrgId: request.sellerOrgId, buyerOrgId: request.buyerOrgId });
  announce(tx, 'receivables', parties);
  return { request, parties };
}

export async function acceptReturn(tx: Command, { id, lines }: Input<typeof returnRoutes.accept>) {
  const { request, parties } = await lockRequested(tx, id, 'sellerOrgId');
  const asked = await tx.db
    .selectFrom('returnLines')
    .selectAll()
    .where('returnId', '=', id)
    .orderBy('position')
    .execute();
  await takeBack(tx, parties, request, lines ?? asked.map((line) => ({ ...line, price: line.price ?? undefined })));
  return findReturn(tx, id);
}

export async function rejectReturn(tx: Command, { id, reason }: Input<typeof returnRoutes.reject>) {
  const { request } = await lockRequested(tx, id, 'sellerOrgId');
  await tx.db.updateRows('returns', ['id'], [{ id, status: 'Rejected', answer: reason }]);
  const words = `${request.number}: ${reason}`;
  await notify(tx, request.buyerOrgId, {
    kind: 'return',
    refId: id,
    title: phrase('Return rejected', 'वापसी अस्वीकृत'),
    body: phrase(words, words),
  });
  return findReturn(tx, id);
}

export async function withdrawReturn(tx: Command, { id }: { id: string }) {
  await lockRequested(tx, id, 'buyerOrgId');
  await tx.db.updateRows('returns', ['id'], [{ id, status: 'Withdrawn' }]);
  return findReturn(tx, id);
}
