import { LAPSED_DAYS, networkRoutes, RUNNING_OUT_DAYS, type NetworkPartner } from '@dms/domain/network';
import { useFormat, useRead } from '../../platform';
import { BarChart } from './BarChart';
import { toneOfCover, useLinks, useMeasures } from './measures';
import { useText } from './strings';

interface Props {
  head: NetworkPartner;
}

const topOf = ({ id }: NetworkPartner) => ({ orgId: id, limit: 6 });
const heavy = { refetchAfterCommands: false };

export function PartnersChart({ head }: Props) {
  const t = useText();
  const measuresOf = useMeasures();
  const open = useLinks(head.id);
  return (
    <BarChart
      title={t('partners')}
      hint={t(head.type === 'distributor' ? 'shopsHint' : 'partnersHint')}
      whenEmpty={t('noPartners')}
      query={useRead(networkRoutes.buyers, topOf(head), heavy)}
      onSeeAll={() => open.list('partners')}
      rowOf={(partner) => {
        const measures = measuresOf(partner);
        const days = partner.selling?.daysOfCover ?? 0;
        return {
          id: partner.id,
          label: partner.name,
          figure: measures.cover || measures.purchases,
          bars: [
            partner.buying
              ? { value: partner.buying.purchases, tone: 'good' }
              : { value: days, tone: toneOfCover(days) },
          ],
          detail: (['stock', 'fillRate', 'deliveryTime', 'lastOrder', 'overdue'] as const)
            .flatMap((name) => (measures[name] ? `${t(name)} ${measures[name]}` : []))
            .join(' · '),
          onPress: () => open.partner(partner),
        };
      }}
    />
  );
}

export function FlowChart({ head }: Props) {
  const t = useText();
  const f = useFormat();
  const open = useLinks(head.id);
  return (
    <BarChart
      title={t('products')}
      hint={t('productsHint')}
      whenEmpty={t('noProducts')}
      query={useRead(networkRoutes.flow, topOf(head), heavy)}
      onSeeAll={() => open.list('products')}
      rowOf={(product) => {
        const { id, name, caseSize, retailer, piledUp, piledUpValue } = product;
        return {
          id,
          label: name,
          figure: f.shortRupees(piledUpValue),
          bars: [
            {
              value: retailer + piledUp,
              tone: 'info',
              label: `${t('primary')} ${f.pieces(retailer + piledUp, caseSize)}`,
            },
            { value: retailer, tone: 'good', label: `${t('secondary')} ${f.pieces(retailer, caseSize)}` },
          ],
          onPress: () => open.product(product),
        };
      }}
    />
  );
}

export function RunningOutChart({ head }: Props) {
  const t = useText();
  const open = useLinks(head.id);
  const query = useRead(networkRoutes.runningOut, topOf(head), heavy);
  return (
    <BarChart
      title={t('runningOut')}
      hint={`${t('runningOutHint', { days: RUNNING_OUT_DAYS })} ${query.data?.countedHourly ? t('hourly') : ''}`}
      whenEmpty={t('noneRunningOut')}
      query={query}
      onSeeAll={() => open.list('runningOut')}
      rowOf={({ id, name, count }) => ({
        id,
        label: name,
        figure: t('productsShort', { count }),
        bars: [{ value: count, tone: 'bad' }],
        onPress: () => open.runningOut({ id }),
      })}
    />
  );
}

export function CoverChart({ head }: Props) {
  const t = useText();
  const open = useLinks(head.id);
  return (
    <BarChart
      title={t('cover')}
      hint={t('coverHint')}
      whenEmpty={t('noProducts')}
      query={useRead(networkRoutes.cover, topOf(head), heavy)}
      onSeeAll={() => open.list('cover')}
      rowOf={({ id, name, daysOfCover: count }) => ({
        id,
        label: name,
        figure: t('days', { count }),
        bars: [{ value: count, tone: toneOfCover(count) }],
        onPress: () => open.product({ id }),
      })}
    />
  );
}

export function LapsedChart({ head }: Props) {
  const t = useText();
  const open = useLinks(head.id);
  return (
    <BarChart
      title={t('lapsed')}
      hint={t('lapsedHint', { days: LAPSED_DAYS })}
      whenEmpty={t('noneLapsed')}
      query={useRead(networkRoutes.lapsedBySeller, topOf(head), heavy)}
      onSeeAll={() => open.list('lapsed')}
      rowOf={({ id, name, count }) => ({
        id,
        label: name,
        figure: t('shops', { count }),
        bars: [{ value: count, tone: 'warn' }],
        onPress: () => open.lapsed({ id }),
      })}
    />
  );
}
