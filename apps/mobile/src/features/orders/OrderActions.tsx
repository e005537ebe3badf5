import { canMove, openStatuses, orderRoutes, type OrderDetail } from '@dms/domain/orders';
import { navigate, useCommand, useCommonText, useMe } from '../../platform';
import { Actions, askReason, Button } from '../../ui';
import { orderAgain } from '../cart';
import { useText } from './strings';

function EndButton({
  id,
  route,
  label,
}: {
  id: string;
  route: (typeof orderRoutes)['reject' | 'cancel' | 'close'];
  label: string;
}) {
  const { send } = useCommand(route);
  return (
    <Button
      label={label}
      danger
      needsNetwork
      onPress={() => askReason({ title: label, action: label, danger: true, submit: (reason) => send({ id, reason }) })}
    />
  );
}

export function OrderActions({ order, noteOnTheWay }: { order: OrderDetail; noteOnTheWay?: string }) {
  const t = useText();
  const common = useCommonText();
  const { role, orgId } = useMe();
  const approve = useCommand(orderRoutes.approve);
  const { id, status } = order;
  const isRep = role === 'salesRep';
  const isSeller = !isRep && orgId === order.sellerOrgId;
  const isBuyer = orgId === order.buyerOrgId;
  const mayCancel = isSeller ? status === 'Approved' : (isBuyer || isRep) && canMove(status, 'cancelAsBuyer');

  return (
    <Actions>
      {isSeller && canMove(status, 'reject') && (
        <EndButton id={id} route={orderRoutes.reject} label={common('reject')} />
      )}
      {mayCancel && <EndButton id={id} route={orderRoutes.cancel} label={t('cancel')} />}
      {isSeller && canMove(status, 'close') && <EndButton id={id} route={orderRoutes.close} label={t('close')} />}
      {isSeller && canMove(status, 'approve') && (
        <Button label={t('lower')} onPress={() => navigate('LowerOrder', { id })} />
      )}
      {isSeller && canMove(status, 'approve') && (
        <Button
          kind="next"
          label={common('approve')}
          needsNetwork
          loading={approve.pending}
          onPress={() => approve.run({ id })}
        />
      )}
      {isSeller && canMove(status, 'dispatchPart') && (
        <Button kind="next" label={t('dispatch')} onPress={() => navigate('Dispatch', { orderId: id })} />
      )}
      {isBuyer && noteOnTheWay && (
        <Button kind="next" label={t('receive')} onPress={() => navigate('Grn', { id: noteOnTheWay })} />
      )}
      {(isBuyer || isRep || (isSeller && !openStatuses.includes(status))) && (
        <Button
          kind={status === 'Delivered' && !isSeller ? 'next' : 'outlined'}
          label={t('again')}
          onPress={() => orderAgain(order)}
        />
      )}
    </Actions>
  );
}
