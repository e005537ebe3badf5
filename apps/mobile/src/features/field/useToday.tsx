import { beatRoutes, visitOutcomeNames, type Stop } from '@dms/domain/field';
import { useFormat, useRead } from '../../platform';
import { Shield } from '../../ui';
import { useOutbox } from './outbox';
import { useText } from './strings';

export interface StopToday extends Stop {
  hasDraft: boolean;
}

export const isVisited = (stop: StopToday) => stop.outcome !== null || stop.hasDraft;

/** Today's shops, with what the device knows of them and the server does not yet. */
export function useToday() {
  const query = useRead(beatRoutes.today, {});
  const outbox = useOutbox();
  const stops = query.data?.stops.map((stop): StopToday => {
    const unsent = outbox.visits.find(({ visit }) => visit.shopOrgId === stop.id && visit.date >= query.data.date);
    return {
      ...stop,
      outcome: stop.outcome === 'ordered' ? stop.outcome : (unsent?.visit.reason ?? stop.outcome),
      hasDraft: outbox.drafts.some(({ buyer }) => buyer.id === stop.id),
    };
  });
  return { query, stops: stops ?? [], unsent: outbox.count };
}

export function StopShield({ stop: { outcome, hasDraft } }: { stop: StopToday }) {
  const t = useText();
  const f = useFormat();
  if (hasDraft) return <Shield tone="info" label={t('draft')} />;
  if (!outcome) return <Shield tone="warn" label={t('toVisit')} />;
  return <Shield tone={outcome === 'ordered' ? 'good' : 'muted'} label={f.phrase(visitOutcomeNames[outcome])} />;
}
