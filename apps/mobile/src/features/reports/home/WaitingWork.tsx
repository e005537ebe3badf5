import type { Waiting } from '@dms/domain/reports';
import {
  mdiAlertOctagonOutline,
  mdiCalendarAlertOutline,
  mdiCardAccountDetailsOutline,
  mdiCashCheck,
  mdiCashRefund,
  mdiCheckCircleOutline,
  mdiClipboardCheckOutline,
  mdiClockOutline,
  mdiKeyboardReturn,
  mdiLightbulbOnOutline,
  mdiPackageVariantClosedCheck,
  mdiScaleBalance,
  mdiStorePlusOutline,
  mdiTrophyOutline,
  mdiTruckOutline,
} from '@mdi/js';
import { useFormat, useMe, type Destination } from '../../../platform';
import { Row, Section } from '../../../ui';
import { useText } from '../strings';
import { LinkRow } from './LinkRow';

export const toApprove: Destination = ['Desk', { status: 'Placed' }];

const queuesFor = (isRep: boolean): Record<keyof Waiting, [icon: string, to: Destination]> => ({
  recalledBatches: [mdiAlertOctagonOutline, ['Recalls']],
  ordersToApprove: [mdiClipboardCheckOutline, toApprove],
  ordersToDispatch: [mdiTruckOutline, ['Desk', { status: 'Approved' }]],
  deliveriesToReceive: [mdiPackageVariantClosedCheck, ['Deliveries', { direction: 'incoming', status: 'Dispatched' }]],
  paymentsToConfirm: [mdiCashCheck, ['PaymentReports', { direction: 'received', status: 'Reported' }]],
  returnsToAnswer: [mdiKeyboardReturn, ['Returns', { direction: 'incoming', status: 'Requested' }]],
  nearExpiry: [mdiCalendarAlertOutline, ['Expiry', { view: 'nearExpiry' }]],
  kycToReview: [mdiCardAccountDetailsOutline, ['KycQueue']],
  proposalsToReview: [mdiStorePlusOutline, ['Proposals']],
  disputesToDecide: [mdiScaleBalance, ['Disputes', { status: 'Open' }]],
  claimsToApprove: [mdiCashRefund, ['Claims', { status: 'Open' }]],
  claimsToSettle: [mdiCashRefund, ['Claims', { status: 'Approved' }]],
  incentivesToApprove: [mdiTrophyOutline, ['Incentives', { due: 'approval' }]],
  incentivesToPay: [mdiTrophyOutline, ['Incentives', { due: 'payout' }]],
  ordersWithSeller: [mdiClockOutline, ['Orders', { direction: isRep ? undefined : 'outgoing', status: 'Placed' }]],
});

export function WaitingWork({ waiting }: { waiting: Waiting }) {
  const t = useText();
  const f = useFormat();
  const { role } = useMe();
  const queues = queuesFor(role === 'salesRep');
  const names = (Object.keys(queues) as (keyof Waiting)[]).filter((name) => waiting[name] > 0);
  return (
    <Section title={t('waiting')} flush>
      {names.map((name) => (
        <LinkRow
          key={name}
          icon={queues[name][0]}
          title={t(name)}
          value={f.count(waiting[name])}
          to={queues[name][1]}
        />
      ))}
      {names.length === 0 && <Row icon={mdiCheckCircleOutline} title={t('nothingWaiting')} />}
      {role !== 'admin' && role !== 'salesRep' && (
        <LinkRow icon={mdiLightbulbOnOutline} title={t('suggested')} to={['Suggested']} />
      )}
    </Section>
  );
}
