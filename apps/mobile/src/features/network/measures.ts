import { RUNNING_OUT_DAYS, type NetworkPartner } from '@dms/domain/network';
import { navigate, useFormat, useMe } from '../../platform';
import type { Tone } from '../../ui';
import { useText } from './strings';

/** Stock that lasts longer than this is piling up. */
const AMPLE_DAYS = 90;

export const toneOfCover = (days: number): Tone =>
  days < RUNNING_OUT_DAYS ? 'bad' : days > AMPLE_DAYS ? 'warn' : 'good';

/** A partner's figures in words. One that does not apply to it is empty. */
export function useMeasures() {
  const t = useText();
  const f = useFormat();
  return ({ selling, buying, overdue }: NetworkPartner) => {
    const hours = selling?.deliveryHours ?? null;
    return {
      stock: selling ? f.shortRupees(selling.stockValue) : '',
      sales: selling ? f.shortRupees(selling.sales) : '',
      cover: !selling ? '' : selling.daysOfCover === null ? t('noSales') : t('days', { count: selling.daysOfCover }),
      fillRate: selling?.fillRateBps == null ? '' : f.percent(Math.round(selling.fillRateBps / 100) * 100),
      deliveryTime:
        hours === null
          ? ''
          : hours === 0
            ? t('underAnHour')
            : hours < 48
              ? t('hours', { count: hours })
              : t('days', { count: Math.round(hours / 24) }),
      overdueFromBuyers: selling?.overdueFromBuyers ? f.shortRupees(selling.overdueFromBuyers) : '',
      purchases: buying ? f.shortRupees(buying.purchases) : '',
      lastOrder: !buying ? '' : buying.lastOrderAt ? f.date(buying.lastOrderAt) : t('never'),
      overdue: overdue > 0 ? f.shortRupees(overdue) : '',
    };
  };
}

/** Where each figure leads. A super stockist opens only records to which it is a party. */
export function useLinks(headId: string) {
  const me = useMe();
  const isAdmin = me.role === 'admin';
  const list = (name: string, orgId = headId) => navigate('NetworkList', { list: name, orgId });
  const seller = (orgId: string) => navigate('NetworkPartner', { orgId });
  return {
    list,
    partner: ({ id, type }: Pick<NetworkPartner, 'id' | 'type'>) =>
      type === 'retailer' ? navigate('Partner', { id }) : seller(id),
    product: ({ id }: { id: string }) => navigate('StockItem', { productId: id, orgId: headId }),
    runningOut: ({ id }: { id: string }) => (isAdmin || id === me.orgId ? list('cover', id) : seller(id)),
    lapsed: ({ id }: { id: string }) => (isAdmin ? list('lapsedShops', id) : seller(id)),
  };
}
