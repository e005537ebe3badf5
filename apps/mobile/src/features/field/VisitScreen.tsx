import { reasonInWords } from '@dms/domain/suggestions';
import { mdiCashPlus, mdiHistory, mdiMapMarkerOutline, mdiPhoneOutline } from '@mdi/js';
import { useState } from 'react';
import { Linking } from 'react-native';
import { goBack, navigate, useFormat, useParams } from '../../platform';
import { Actions, Board, Button, EmptyState, Loaded, Row, Screen, Section } from '../../ui';
import { fillCart } from '../cart';
import { NoOrderDialog } from './NoOrderDialog';
import { useText } from './strings';
import { StopShield, useToday, type StopToday } from './useToday';

function Particulars({ stop: { id, address, phone, lastOrder } }: { stop: StopToday }) {
  const t = useText();
  const f = useFormat();
  return (
    <Section flush>
      <Row
        icon={mdiCashPlus}
        title={t('noteCollection')}
        subtitle={t('noteCollectionHint')}
        onPress={() => navigate('ReportPayment', { buyerOrgId: id })}
      />
      {lastOrder && (
        <Row
          icon={mdiHistory}
          title={t('lastOrder')}
          subtitle={`${lastOrder.number} · ${f.date(lastOrder.createdAt)}`}
          value={f.rupees(lastOrder.total)}
          onPress={() => navigate('Order', { id: lastOrder.id })}
        />
      )}
      {phone ? (
        <Row
          icon={mdiPhoneOutline}
          title={phone}
          onPress={() => Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`)}
        />
      ) : null}
      {address ? <Row icon={mdiMapMarkerOutline} title={address} /> : null}
    </Section>
  );
}

export default function VisitScreen() {
  const t = useText();
  const f = useFormat();
  const { id } = useParams<'Visit'>();
  const { query, stops } = useToday();
  const [isEnding, setEnding] = useState(false);
  const stop = stops.find((shop) => shop.id === id);
  if (!stop)
    return <Loaded query={query}>{() => <EmptyState title={t('notToday')} message={t('noBeatHint')} />}</Loaded>;
  return (
    <Screen
      width="form"
      title={stop.name}
      query={query}
      footer={
        <Actions>
          {stop.outcome !== 'ordered' && !stop.hasDraft && (
            <Button label={t('noOrder')} onPress={() => setEnding(true)} />
          )}
          <Button
            kind="next"
            label={t(stop.hasDraft ? 'openDraft' : 'takeOrder')}
            onPress={() => navigate(stop.hasDraft ? 'Cart' : 'Catalog', { buyerOrgId: id })}
          />
        </Actions>
      }
    >
      <Board
        label={t('dues')}
        value={f.rupees(stop.outstanding)}
        note={stop.overdue > 0 && t('overdue', { amount: f.rupees(stop.overdue) })}
        aside={<StopShield stop={stop} />}
      />
      <Particulars stop={stop} />
      {stop.suggested.length > 0 && (
        <Section
          title={t('suggestedOrder')}
          flush
          action={<Button kind="text" label={t('useSuggested')} onPress={() => fillCart(stop, stop.suggested)} />}
        >
          {stop.suggested.map((line) => (
            <Row
              key={line.productId}
              title={line.name}
              subtitle={f.phrase(reasonInWords(line))}
              value={f.pieces(line.qty, line.caseSize)}
            />
          ))}
        </Section>
      )}
      {isEnding && (
        <NoOrderDialog
          shop={stop}
          onClose={() => setEnding(false)}
          onDone={() => {
            setEnding(false);
            goBack('Today');
          }}
        />
      )}
    </Screen>
  );
}
