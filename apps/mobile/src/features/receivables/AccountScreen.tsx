import { documentRoutes } from '@dms/domain/documents';
import { accountRoutes, entryNames, type Account, type StatementLine } from '@dms/domain/receivables';
import { useState } from 'react';
import { navigate, useCommonText, useDownload, useFormat, useMe, useParams, useRead } from '../../platform';
import {
  Actions,
  Banner,
  Board,
  Button,
  Inline,
  Loaded,
  RecordList,
  Stack,
  Text,
  useFilters,
  type Filter,
} from '../../ui';
import { PrintButton } from '../documents';
import { AgeBands } from './AgeBands';
import { OpeningBalanceDialog, RefundDialog } from './dialogs';
import { useText } from './strings';

function Standing({ account }: { account: Account }) {
  const t = useText();
  const f = useFormat();
  const { orgId, role, staff } = useMe();
  const [dialog, setDialog] = useState<'refund' | 'opening'>();
  const close = () => setDialog(undefined);
  const { sellerOrgId, buyerOrgId, outstanding, onAccount, reported, ageing } = account;
  const isSeller = sellerOrgId === orgId;
  const remarks = [
    ageing.overdue > 0 && t('overdueOf', { amount: f.rupees(ageing.overdue) }),
    onAccount > 0 && t('onAccountOf', { amount: f.rupees(onAccount) }),
  ];
  return (
    <Stack>
      <Board
        label={`${account.buyerName} → ${account.sellerName}`}
        value={f.rupees(outstanding)}
        note={remarks.filter(Boolean).join(' · ') || t('outstanding')}
      >
        {outstanding > 0 && <AgeBands ageing={ageing} />}
      </Board>
      {account.heldForOverdue && <Banner tone="bad" message={t('held')} detail={t('heldHint')} />}
      {reported > 0 && (
        <Banner
          tone="warn"
          message={t('awaiting', { amount: f.rupees(reported) })}
          action={
            <Button
              kind="text"
              label={t('see')}
              onPress={() => navigate('PaymentReports', { status: 'Reported', buyerOrgId })}
            />
          }
        />
      )}
      <Inline wrap>
        {isSeller && onAccount > 0 && outstanding > 0 && (
          <Button label={t('setOff')} onPress={() => navigate('SetOff', { buyerOrgId })} />
        )}
        {isSeller && !staff && onAccount > 0 && <Button label={t('refund')} onPress={() => setDialog('refund')} />}
        {(isSeller || role === 'admin') && !staff && (
          <Button kind="text" label={t('addOpening')} onPress={() => setDialog('opening')} />
        )}
      </Inline>
      {dialog === 'refund' && <RefundDialog account={account} onClose={close} />}
      {dialog === 'opening' && <OpeningBalanceDialog account={account} onClose={close} />}
    </Stack>
  );
}

function Statement({ account }: { account: Account }) {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const { orgId } = useMe();
  const printCreditNote = useDownload(documentRoutes.creditNote);
  const { sellerOrgId, buyerOrgId } = account;
  const filters: Filter[] = [
    { name: 'from', label: common('from'), kind: 'date' },
    { name: 'to', label: common('to'), kind: 'date' },
  ];
  const { from, to } = useFilters('statement', filters).values;

  function open({ type, refId: id, amount }: StatementLine) {
    if (type === 'payment' || type === 'reversal') navigate('Payment', { id });
    else if (type === 'creditNote' || (type === 'opening' && amount < 0)) void printCreditNote.run({ id }, 'print');
    else if (type === 'invoice' || type === 'debitNote' || type === 'opening') navigate('Invoice', { id });
  }

  return (
    <RecordList
      name="statement"
      exportAs="statement"
      route={accountRoutes.statement}
      request={{ sellerOrgId, buyerOrgId }}
      search={t('searchByNumber')}
      filters={filters}
      header={<Standing account={account} />}
      columns={[
        { title: t('particulars'), cell: (line) => f.phrase(entryNames[line.type]) },
        { title: t('reference'), cell: (line) => line.number },
        { title: common('date'), cell: (line) => f.date(line.date) },
        {
          title: common('amount'),
          phone: 'value',
          align: 'right',
          cell: ({ amount }) => (
            <Text variant="strong" align="right" tone={amount < 0 ? 'good' : 'ink'}>
              {f.rupees(amount)}
            </Text>
          ),
        },
        { title: t('balance'), cell: (line) => f.rupees(line.balance), phone: 'status', align: 'right' },
      ]}
      onOpen={open}
      empty={{ title: t('noEntries'), message: t('noEntriesHint') }}
      footer={
        <Actions>
          <PrintButton route={documentRoutes.statement} request={{ sellerOrgId, buyerOrgId, from, to }} />
          {sellerOrgId === orgId && (
            <Button kind="next" label={t('record')} onPress={() => navigate('ReceivePayment', { buyerOrgId })} />
          )}
          {buyerOrgId === orgId && (
            <Button
              kind="next"
              label={t(account.upiId ? 'payByUpi' : 'iPaid')}
              onPress={() => navigate('ReportPayment', { sellerOrgId })}
            />
          )}
        </Actions>
      }
    />
  );
}

export function AccountView(trade: { sellerOrgId: string; buyerOrgId: string }) {
  return <Loaded query={useRead(accountRoutes.get, trade)}>{(account) => <Statement account={account} />}</Loaded>;
}

export default function AccountScreen() {
  const { sellerOrgId, buyerOrgId } = useParams<'Account'>();
  return <AccountView sellerOrgId={sellerOrgId} buyerOrgId={buyerOrgId} />;
}
