import { deskRoutes } from '@dms/domain/desk';
import { nextStatus } from '@dms/domain/orders';
import { command } from '../../platform/commands';
import { dispatchOrder } from '../deliveries';
import { approveOrder, lockAsSeller, piecesToSend } from '../orders';

export const sendOrder = command(deskRoutes.send, async (tx, { id }) => {
  const found = await lockAsSeller(tx, id);
  const order = found.status === 'Placed' ? await approveOrder(tx, { id }) : found;
  nextStatus(order.status, 'dispatchRest');
  const lines = order.lines
    .filter(piecesToSend)
    .map((line) => ({ productId: line.productId, qty: piecesToSend(line) }));
  const note = await dispatchOrder(tx, { id, lines });
  return { noteId: note.id, invoiceId: note.invoiceId };
});
