import { networkRoutes, type NetworkPartner } from '@dms/domain/network';
import { StyleSheet } from 'react-native';
import { navigate, useCommonText, useFormat, useMe, useParams, useRead } from '../../platform';
import { Board, Columns, Inline, Loaded, Row, Screen, Section, Stack, Text } from '../../ui';
import { CoverChart, FlowChart, LapsedChart, PartnersChart, RunningOutChart } from './charts';
import { useMeasures } from './measures';
import { useText } from './strings';

const headlineMeasures = ['sales', 'cover', 'fillRate', 'deliveryTime', 'overdueFromBuyers', 'overdue'] as const;

function Headline({ head }: { head: NetworkPartner & { from: string } }) {
  const t = useText();
  const f = useFormat();
  const measures = useMeasures()(head);
  return (
    <Board
      label={t('stockOf', { name: head.name })}
      value={measures.stock}
      note={t('since', { date: f.date(head.from) })}
    >
      <Inline wrap gap="lg" align="flex-start">
        {headlineMeasures
          .filter((name) => measures[name])
          .map((name) => (
            <Stack key={name} gap="none" style={styles.measure}>
              <Text variant="small">{t(name)}</Text>
              <Text variant="heading">{measures[name]}</Text>
            </Stack>
          ))}
      </Inline>
    </Board>
  );
}

function Records({ head: { id }, seesInside }: { head: NetworkPartner; seesInside: boolean }) {
  const t = useText();
  const isOwn = useMe().orgId === id;
  return (
    <Section title={t('records')} flush>
      {!isOwn && <Row title={t('profile')} onPress={() => navigate('Partner', { id })} />}
      {seesInside && <Row title={t('stock')} onPress={() => navigate('Stock', { orgId: id })} />}
      <Row title={t('itsOrders')} onPress={() => navigate('Orders', isOwn ? undefined : { buyerOrgId: id })} />
      <Row
        title={t('overdueInvoices')}
        onPress={() => navigate('Invoices', { status: 'Overdue', ...(!isOwn && { orgId: id }) })}
      />
    </Section>
  );
}

export default function NetworkScreen() {
  const me = useMe();
  const common = useCommonText();
  const id = useParams<'Network' | 'NetworkPartner'>()?.orgId ?? me.orgId;
  const query = useRead(networkRoutes.partner, { id }, { refetchAfterCommands: false });
  // A super stockist sees its distributors in totals.
  const seesInside = me.role === 'admin' || id === me.orgId;
  return (
    <Loaded query={query}>
      {(head) => (
        <Screen query={query} width="full" title={id === me.orgId ? undefined : common(head.type)}>
          <Headline head={head} />
          {seesInside && (
            <Columns min={420}>
              <Stack gap="lg">
                <PartnersChart head={head} />
                {head.type !== 'distributor' && <RunningOutChart head={head} />}
                <LapsedChart head={head} />
              </Stack>
              {head.type === 'distributor' ? <CoverChart head={head} /> : <FlowChart head={head} />}
            </Columns>
          )}
          <Records head={head} seesInside={seesInside} />
        </Screen>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({ measure: { minWidth: 120 } });
