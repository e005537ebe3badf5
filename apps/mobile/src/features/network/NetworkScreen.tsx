import { networkRoutes, type NetworkPartner } from '@dms/domain/network';
import { navigate, useCommonText, useFormat, useMe, useParams, useRead } from '../../platform';
import { Board, Columns, Fact, Loaded, Row, Screen, Section, Stack } from '../../ui';
import { CoverChart, FlowChart, LapsedChart, PartnersChart, RunningOutChart } from './charts';
import { useMeasures } from './measures';
import { useText } from './strings';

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
      <Columns min={280}>
        {(
          [
            ['sales', 'cover', 'fillRate'],
            ['deliveryTime', 'overdueFromBuyers', 'overdue'],
          ] as const
        ).map((names) => (
          <Stack key={names[0]} gap="sm">
            {names.map((name) => (
              <Fact key={name} label={t(name)} value={measures[name]} />
            ))}
          </Stack>
        ))}
      </Columns>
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
            <>
              <Columns min={420}>
                <PartnersChart head={head} />
                {head.type === 'distributor' ? <CoverChart head={head} /> : <FlowChart head={head} />}
              </Columns>
              <Columns min={420}>
                {head.type !== 'distributor' && <RunningOutChart head={head} />}
                <LapsedChart head={head} />
              </Columns>
            </>
          )}
          <Records head={head} seesInside={seesInside} />
        </Screen>
      )}
    </Loaded>
  );
}
