import { businessDate } from '@dms/domain/core';
import { invoiceRoutes } from '@dms/domain/receivables';
import { returnRoutes, type Returnable } from '@dms/domain/returns';
import { hasExpired } from '@dms/domain/stock';
import { navigate, replace, useCommand, useCommonText, useFormat, useMe, useParams, useRead } from '../../platform';
import { Actions, askReason, Board, Button, EmptyState, LinesList, Loaded, RecordList, Text } from '../../ui';
import { lineKey, useGoodsColumns, useKeepTyped } from '../deliveries';
import { usePartyColumn } from '../receivables';
import { useText } from './strings';
import { useReturnLines, type EditableLine } from './useReturnLines';

interface Narrowing {
  productId?: string;
  batchNo?: string;
}

function ReturnForm({ id, bill, productId, batchNo }: { id: string; bill: Returnable } & Narrowing) {
  const t = useText();
  const f = useFormat();
  const isSeller = bill.sellerOrgId === useMe().orgId;
  const today = businessDate(new Date());
  const offered = bill.lines.map((line): EditableLine => ({
    ...line,
    key: lineKey(line),
    most: line.left,
    qty: line.productId === productId && line.batchNo === batchNo ? line.left : null,
    condition: line.recalled ? 'recalled' : hasExpired(line.expiry, today) ? 'expired' : 'saleable',
  }));
  const { columns, lines, areValid, set, isChanged } = useReturnLines(offered);
  const leave = useKeepTyped(isChanged);
  const show = (returnId: string) => leave(() => replace('Return', { id: returnId }));
  const record = useCommand(returnRoutes.record, {
    success: ({ number }) => t('credited', { number }),
    onDone: ({ returnId }) => show(returnId),
  });
  const request = useCommand(returnRoutes.request, { success: t('sent'), onDone: (asked) => show(asked.id) });
  const action = t(isSeller ? 'credit' : 'ask');
  const askWhy = () =>
    askReason({
      title: action,
      action,
      suggestions: [
        ...new Set(
          lines.flatMap(({ condition }) =>
            condition === 'saleable' ? [t('notSelling'), t('wrongGoods')] : t(condition),
          ),
        ),
      ],
      submit: (reason) => (isSeller ? record : request).send({ id, reason, lines }),
    });
  return (
    <LinesList
      items={offered}
      keyOf={({ key }) => key}
      header={
        <Board
          label={isSeller ? bill.buyerName : bill.sellerName}
          value={bill.number}
          note={t(isSeller ? 'sellerHint' : 'buyerHint')}
        />
      }
      whenEmpty={<EmptyState title={t('nothingLeft')} />}
      columns={[
        ...useGoodsColumns(offered),
        { title: t('returnable'), cell: (line) => f.pieces(line.most, line.caseSize), phone: 'fact', align: 'right' },
        ...columns,
      ]}
      footer={
        offered.length > 0 && (
          <Actions>
            <Button label={t('returnAll')} onPress={() => offered.forEach((line) => set(line, line.most))} />
            <Button
              kind="next"
              label={action}
              needsNetwork
              disabled={lines.length === 0}
              onPress={() => areValid() && askWhy()}
            />
          </Actions>
        )
      }
    />
  );
}

function AgainstInvoice({ id, ...narrowing }: { id: string } & Narrowing) {
  return (
    <Loaded query={useRead(returnRoutes.returnable, { id })}>
      {(bill) => <ReturnForm id={id} bill={bill} {...narrowing} />}
    </Loaded>
  );
}

function BillChooser(narrowing: Narrowing) {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const { role, staff } = useMe();
  const books = [
    ...(role === 'retailer' || staff ? [] : [{ value: 'sales', label: t('incoming') }]),
    ...(role === 'admin' ? [] : [{ value: 'purchases', label: t('outgoing') }]),
  ];
  const [first] = books;
  return (
    <RecordList
      name="billsToReturn"
      route={invoiceRoutes.list}
      request={{ ...narrowing, direction: first?.value === 'sales' ? 'sales' : 'purchases' }}
      filters={books.length > 1 ? [{ name: 'direction', label: t('view'), kind: 'tabs', options: books }] : []}
      header={<Text variant="heading">{t('whichBill')}</Text>}
      columns={[
        { title: t('bill'), cell: (bill) => bill.number },
        usePartyColumn(),
        { title: common('date'), cell: (bill) => f.date(bill.date) },
        { title: common('amount'), cell: (bill) => f.rupees(bill.amount), phone: 'value', align: 'right' },
      ]}
      onOpen={({ id, kind }) =>
        kind === 'opening' ? navigate('EarlierReturn') : replace('NewReturn', { ...narrowing, invoiceId: id })
      }
      actions={[{ label: t('earlier'), onPress: () => navigate('EarlierReturn') }]}
      empty={{ title: t('noBills'), message: t('noBillsHint') }}
    />
  );
}

export default function NewReturnScreen() {
  const { invoiceId, productId, batchNo } = useParams<'NewReturn'>() ?? {};
  return invoiceId ? (
    <AgainstInvoice id={invoiceId} {...{ productId, batchNo }} />
  ) : (
    <BillChooser {...{ productId, batchNo }} />
  );
}
