import type { Waiting } from '@dms/domain/reports';
import {
  mdiCardAccountDetailsOutline,
  mdiCheckCircleOutline,
  mdiClipboardCheckOutline,
  mdiClockOutline,
  mdiPackageVariantClosedCheck,
  mdiTruckOutline,
} from '@mdi/js';
import { useFormat, useMe, type Destination } from '../../../platform';
import { Row, Section } from '../../../ui';
import { useText } from '../strings';
import { LinkRow } from './LinkRow';

export const toApprove: Destination = ['Orders', { direction: 'incoming', status: 'Placed' }];

export function WaitingWork({ waiting }: { waiting: Waiting }) {
  const t = useText();
  const f = useFormat();
  const direction = useMe().role === 'salesRep' ? undefined : 'outgoing';
  const queues = (
    [
      ['ordersToApprove', mdiClipboardCheckOutline, toApprove],
      ['ordersToDispatch', mdiTruckOutline, ['Orders', { direction: 'incoming', status: 'Approved' }]],
      [
        'deliveriesToReceive',
        mdiPackageVariantClosedCheck,
        ['Deliveries', { direction: 'incoming', status: 'Dispatched' }],
      ],
      ['kycToReview', mdiCardAccountDetailsOutline, ['KycQueue']],
      ['ordersWithSeller', mdiClockOutline, ['Orders', { direction, status: 'Placed' }]],
    ] satisfies [keyof Waiting, string, Destination][]
  ).filter(([name]) => waiting[name] > 0);
  return (
    <Section title={t('waiting')} flush>
      {queues.map(([name, icon, to]) => (
        <LinkRow key={name} icon={icon} title={t(name)} value={f.count(waiting[name])} to={to} />
      ))}
      {queues.length === 0 && <Row icon={mdiCheckCircleOutline} title={t('nothingWaiting')} />}
    </Section>
  );
}
