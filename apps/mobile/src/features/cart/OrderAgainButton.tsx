import { orderRoutes, type OrderDetail } from '@dms/domain/orders';
import { navigate, useMe, useRead } from '../../platform';
import { Button, type ButtonProps } from '../../ui';
import { fillCart } from './fillCart';
import { useText } from './strings';

const ORDERS_LOOKED_AT = 5;

/** Repeats what the buyer asked for, not what its seller lowered it to. */
export const orderAgain = ({ buyerOrgId: id, buyerName: name, lines }: OrderDetail) =>
  fillCart(
    { id, name },
    lines.map((line) => ({ ...line, qty: line.askedQty ?? line.qty, price: undefined })),
  );

/** Fills the cart with the user's last order. With no such order it opens the catalog. */
export function OrderAgainButton({ kind = 'next' }: Pick<ButtonProps, 'kind'>) {
  const t = useText();
  const latest = useRead(orderRoutes.list, { buyerOrgId: useMe().orgId, limit: ORDERS_LOOKED_AT, withLines: false });
  const id = latest.data?.items.find(({ status }) => status !== 'Rejected' && status !== 'Cancelled')?.id;
  const { data: order } = useRead(orderRoutes.get, { id: id ?? '' }, { enabled: id !== undefined });
  return order ? (
    <Button kind={kind} label={t('again')} onPress={() => orderAgain(order)} />
  ) : (
    <Button kind={kind} label={t('newOrder')} onPress={() => navigate('Catalog')} />
  );
}
