import { stockRoutes, type StockBatch } from '@dms/domain/stock';
import { useState } from 'react';
import { navigate, useCommonText, useMe } from '../../platform';
import { DateField, Dialog, FormDialog, MoneyField, PiecesField, Row, Text, useCommandForm } from '../../ui';
import { useText } from './strings';

interface Props {
  batch: StockBatch;
  orgId: string;
  onClose(): void;
}

const titleOf = ({ name, batchNo }: StockBatch) => (batchNo ? `${name} · ${batchNo}` : name);

function WriteOffDialog({ batch, orgId, onClose }: Props) {
  const t = useText();
  const { productId, batchNo, unsaleable, caseSize } = batch;
  const form = useCommandForm(stockRoutes.writeOff, {
    defaults: { orgId, lines: [{ productId, batchNo, qty: unsaleable }] },
    success: t('writtenOff'),
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={titleOf(batch)} label={t('writeOff')} onClose={onClose}>
      <Text>{t('writeOffHint')}</Text>
      <PiecesField form={form} name="lines.0.qty" label={useCommonText()('quantity')} caseSize={caseSize} />
    </FormDialog>
  );
}

function CorrectDialog({ batch, onClose }: Props) {
  const t = useText();
  const common = useCommonText();
  const { productId, batchNo, expiry, mrp } = batch;
  const form = useCommandForm(stockRoutes.correctBatch, {
    defaults: { productId, batchNo, expiry, mrp },
    success: common('saved'),
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={titleOf(batch)} label={common('save')} onClose={onClose}>
      <Text>{t('correctHint')}</Text>
      <DateField form={form} name="expiry" label={t('expiry')} optional />
      <MoneyField form={form} name="mrp" label={t('batchMrp')} optional />
    </FormDialog>
  );
}

/** All that can be done with one batch on one shelf. */
export function BatchActions({ inLedger, ...props }: Props & { inLedger?: boolean }) {
  const t = useText();
  const me = useMe();
  const [step, setStep] = useState<'writeOff' | 'correct'>();
  const { batch, orgId, onClose } = props;
  const { productId, batchNo } = batch;
  if (step === 'writeOff') return <WriteOffDialog {...props} />;
  if (step === 'correct') return <CorrectDialog {...props} />;

  const isAdmin = me.role === 'admin';
  const leaveFor = (open: () => void) => () => {
    onClose();
    open();
  };
  return (
    <Dialog title={titleOf(batch)} onClose={onClose}>
      {!inLedger && (
        <Row title={t('openLedger')} onPress={leaveFor(() => navigate('StockItem', { productId, orgId }))} />
      )}
      {!me.staff && <Row title={t('count')} onPress={leaveFor(() => navigate('StockCount', { productId, orgId }))} />}
      {!isAdmin && (
        <Row title={t('sendBack')} onPress={leaveFor(() => navigate('NewReturn', { productId, batchNo }))} />
      )}
      {!me.staff && batch.unsaleable > 0 && <Row title={t('writeOff')} onPress={() => setStep('writeOff')} />}
      {isAdmin && batchNo !== '' && (
        <>
          <Row title={t('trace')} onPress={leaveFor(() => navigate('Batch', { productId, batchNo }))} />
          {!me.staff && <Row title={t('correctBatch')} onPress={() => setStep('correct')} />}
        </>
      )}
    </Dialog>
  );
}
