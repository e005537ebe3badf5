import { recallRoutes, type Recall } from '@dms/domain/recalls';
import { navigate, useFormat, useMe, useParams, useRead } from '../../platform';
import { Actions, Banner, Board, Button, Columns, Loaded, Meter, Screen, Text } from '../../ui';
import { Holders, RecallShield, Whereabouts } from './parts';
import { useText } from './strings';

function Headline({ recall }: { recall: Recall }) {
  const t = useText();
  const f = useFormat();
  const { progress, held, caseSize } = recall;
  const pieces = (count: number) => f.pieces(count, caseSize);
  const back = progress ? progress.outAtStart - progress.outNow : 0;
  return (
    <Board
      label={recall.name}
      value={
        progress ? t('piecesOut', { pieces: pieces(progress.outNow) }) : t('piecesWithYou', { pieces: pieces(held) })
      }
      note={t('recalledOn', { date: f.date(recall.at) })}
      aside={<RecallShield recall={recall} />}
    >
      <Text>{recall.reason}</Text>
      {progress && (
        <Meter
          label={t('back')}
          value={back}
          max={progress.outAtStart}
          note={t('backOf', { back: pieces(back), total: pieces(progress.outAtStart) })}
        />
      )}
    </Board>
  );
}

function AdminView({ recall }: { recall: Recall }) {
  const { productId, batchNo } = recall;
  const trace = useRead(recallRoutes.trace, { productId, batchNo }).data;
  return (
    <Holders
      batch={recall}
      header={
        <Columns min={320}>
          <Headline recall={recall} />
          {trace && <Whereabouts trace={trace} />}
        </Columns>
      }
    />
  );
}

function PartnerView({ recall }: { recall: Recall }) {
  const t = useText();
  const isShop = useMe().role === 'retailer';
  const { productId, batchNo, held } = recall;
  const header = (
    <>
      <Headline recall={recall} />
      {held > 0 && <Banner tone="warn" message={t('doNotSell')} />}
    </>
  );
  const footer = held > 0 && (
    <Actions>
      <Button kind="next" label={t('sendBack')} onPress={() => navigate('NewReturn', { productId, batchNo })} />
    </Actions>
  );
  return isShop ? (
    <Screen title={t('batchNamed', { batchNo })} footer={footer}>
      {header}
    </Screen>
  ) : (
    <Holders batch={recall} header={header} footer={footer} />
  );
}

export default function RecallScreen() {
  const query = useRead(recallRoutes.get, { id: useParams<'Recall'>().id });
  return (
    <Loaded query={query}>
      {(recall) => (recall.progress ? <AdminView recall={recall} /> : <PartnerView recall={recall} />)}
    </Loaded>
  );
}
