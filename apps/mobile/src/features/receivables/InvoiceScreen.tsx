import { documentRoutes } from '@dms/domain/documents';
import { accountRoutes, invoiceRoutes, type InvoiceDetail } from '@dms/domain/receivables';
import { mdiEraser, mdiKeyboardReturn, mdiNotebookOutline, mdiQrcode, mdiTruckOutline, mdiUndo } from '@mdi/js';
import { useState } from 'react';
import {
  navigate,
  useCommand,
  useCommonText,
  useFormat,
  useMe,
  useParams,
  useRead,
  type ReadState,
} from '../../platform';
import {
  Actions,
  askReason,
  Banner,
  Board,
  Button,
  Columns,
  confirm,
  Fact,
  LinesList,
  Loaded,
  Row,
  Section,
  Stack,
} from '../../ui';
import { PrintButton } from '../documents';
import { useBatchText } from './useBatchText';
import { useBilledQuantity } from './useBilledQuantity';
import { PaymentDialog, WriteOffDialog } from './dialogs';
import { Settlements } from './Settlements';
import { InvoiceShield } from './shields';
import { useText } from './strings';

function Figures({ invoice }: { invoice: InvoiceDetail }) {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const unlessZero = (part: 'taxable' | 'cgst' | 'sgst' | 'igst' | 'credited' | 'writtenOff') => (
    <Fact key={part} label={t(part)} value={invoice[part] > 0 && f.rupees(invoice[part])} />
  );
  return (
    <Section>
      <Fact label={common('date')} value={f.date(invoice.date)} />
      <Fact label={t('due')} value={f.date(invoice.dueDate)} />
      {invoice.lines.length > 0 && (['taxable', 'cgst', 'sgst', 'igst'] as const).map(unlessZero)}
      <Fact strong label={common('total')} value={f.rupees(invoice.amount)} />
      <Fact label={t('paid')} value={f.rupees(invoice.paid)} />
      {(['credited', 'writtenOff'] as const).map(unlessZero)}
    </Section>
  );
}

function OnAccountOffer({ invoice: { id, number, buyerOrgId, balance, onAccount } }: { invoice: InvoiceDetail }) {
  const t = useText();
  const f = useFormat();
  const amount = Math.min(balance, onAccount);
  const setOff = useCommand(accountRoutes.setOff, { success: t('setOffDone', { amount: f.rupees(amount) }) });
  async function offer() {
    if (await confirm({ title: t('useOnAccountAsk', { amount: f.rupees(amount), number }), action: t('useOnAccount') }))
      await setOff.run({ buyerOrgId, bills: [{ invoiceId: id, amount }] });
  }
  if (amount === 0) return null;
  return (
    <Banner
      tone="info"
      message={t('onAccountOf', { amount: f.rupees(onAccount) })}
      action={<Button kind="text" needsNetwork label={t('useOnAccount')} onPress={offer} />}
    />
  );
}

function ReverseWriteOff({ invoice: { id, writtenOff } }: { invoice: InvoiceDetail }) {
  const t = useText();
  const f = useFormat();
  const { send } = useCommand(accountRoutes.reverseWriteOff);
  const askWhy = () =>
    askReason({
      title: t('reverseWriteOff'),
      message: t('owedAgain', { amount: f.rupees(writtenOff) }),
      action: t('reverse'),
      suggestions: [t('enteredByMistake'), t('paidAfterAll')],
      submit: (reason) => send({ id, reason }),
    });
  return <Row title={t('reverseWriteOff')} icon={mdiUndo} onPress={askWhy} />;
}

function Invoice({ invoice, query }: { invoice: InvoiceDetail; query: ReadState }) {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const batchText = useBatchText();
  const quantityOf = useBilledQuantity();
  const { orgId, staff } = useMe();
  const [dialog, setDialog] = useState<'pay' | 'writeOff'>();
  const close = () => setDialog(undefined);
  const { id, kind, sellerOrgId, buyerOrgId, deliveryNoteId, balance, lines } = invoice;
  const [isSeller, isBuyer] = [sellerOrgId === orgId, buyerOrgId === orgId];
  const isOwner = isSeller && !staff;
  const hasBatches = lines.some(({ batches }) => batches);
  return (
    <>
      <LinesList
        title={invoice.number}
        query={query}
        items={lines}
        keyOf={(line) => line.productId}
        header={
          <Stack>
            <Board
              label={t('balance')}
              value={f.rupees(balance)}
              note={`${invoice.sellerName} → ${invoice.buyerName}`}
              aside={<InvoiceShield status={invoice.status} />}
            />
            {kind !== 'sale' && <Banner tone="info" message={t(kind)} />}
            {isSeller && <OnAccountOffer invoice={invoice} />}
            <Columns min={300}>
              <Figures invoice={invoice} />
              <Section flush>
                {(isOwner || isBuyer) && lines.length > 0 && (
                  <Row
                    title={t(isBuyer ? 'askToReturn' : 'takeBack')}
                    icon={mdiKeyboardReturn}
                    onPress={() => navigate('NewReturn', { invoiceId: id })}
                  />
                )}
                {isSeller && lines.length > 0 && (
                  <Row title={t('portals')} icon={mdiQrcode} onPress={() => navigate('TaxDocument', { id })} />
                )}
                {deliveryNoteId ? (
                  <Row
                    title={t('deliveryNote')}
                    icon={mdiTruckOutline}
                    onPress={() => navigate('Delivery', { id: deliveryNoteId })}
                  />
                ) : null}
                <Row
                  title={t('statement')}
                  icon={mdiNotebookOutline}
                  onPress={() => navigate('Account', { sellerOrgId, buyerOrgId })}
                />
                {isOwner && balance > 0 && (
                  <Row title={t('writeOff')} icon={mdiEraser} onPress={() => setDialog('writeOff')} />
                )}
                {isOwner && invoice.writtenOff > 0 && <ReverseWriteOff invoice={invoice} />}
              </Section>
            </Columns>
            <Settlements invoice={invoice} />
          </Stack>
        }
        columns={[
          { title: common('product'), cell: (line) => line.name, flex: 2 },
          ...(hasBatches
            ? [
                {
                  title: t('batch'),
                  cell: (line: (typeof lines)[number]) => batchText(line.batches, line.caseSize),
                  phone: 'below' as const,
                  flex: 2,
                },
              ]
            : []),
          {
            title: common('quantity'),
            cell: (line) => quantityOf(line),
            phone: 'fact',
            align: 'right',
          },
          { title: t('price'), cell: (line) => f.rupees(line.price), phone: 'fact', align: 'right' },
          { title: t('taxable'), cell: (line) => f.rupees(line.taxable), phone: 'value', align: 'right' },
        ]}
        footer={
          <Actions>
            <PrintButton route={documentRoutes.invoice} request={{ id }} />
            {isSeller && balance > 0 && (
              <Button kind="next" label={t('record')} needsNetwork onPress={() => setDialog('pay')} />
            )}
            {isBuyer && balance > 0 && (
              <Button
                kind="next"
                label={t(invoice.upiId ? 'payByUpi' : 'iPaid')}
                onPress={() => navigate('ReportPayment', { sellerOrgId, invoiceId: id })}
              />
            )}
          </Actions>
        }
      />
      {dialog === 'pay' && <PaymentDialog invoice={invoice} onClose={close} />}
      {dialog === 'writeOff' && <WriteOffDialog invoice={invoice} onClose={close} />}
    </>
  );
}

export function InvoiceView({ id }: { id: string }) {
  const query = useRead(invoiceRoutes.get, { id });
  return <Loaded query={query}>{(invoice) => <Invoice invoice={invoice} query={query} />}</Loaded>;
}

export default function InvoiceScreen() {
  return <InvoiceView id={useParams<'Invoice'>().id} />;
}
