import { businessDate, limits } from '@dms/domain/core';
import { invoiceRoutes } from '@dms/domain/receivables';
import { returnRoutes, type Returnable } from '@dms/domain/returns';
import { hasExpired, stockRoutes, type StockBatch } from '@dms/domain/stock';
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

/** A batch that is sent back from the shelf starts at what is spoilt of it, or else at all that is held. */
function startOf(
  line: Returnable['lines'][number],
  held: StockBatch | undefined,
): Pick<EditableLine, 'qty' | 'condition'> {
  const isHeld = held !== undefined && lineKey(held) === lineKey(line);
  const qty = isHeld ? Math.min(line.left, held.unsaleable || held.onHand) || null : null;
  if (line.recalled) return { qty, condition: 'recalled' };
  if (hasExpired(line.expiry, businessDate(new Date()))) return { qty, condition: 'expired' };
  return { qty, condition: isHeld && held.unsaleable > 0 ? 'damaged' : 'saleable' };
}

function ReturnForm({ id, bill, held }: { id: string; bill: Returnable; held?: StockBatch }) {
  const t = useText();
  const f = useFormat();
  const isSeller = bill.sellerOrgId === useMe().orgId;
  const offered = bill.lines.map((line): EditableLine => ({
    ...line,
    key: lineKey(line),
    most: line.left,
    ...startOf(line, held),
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

function AgainstInvoice({ id, productId, batchNo }: { id: string } & Narrowing) {
  const shelf = useRead(
    stockRoutes.batches,
    { productId, limit: limits.pageSize },
    { enabled: productId !== undefined },
  );
  const held = productId ? shelf.data?.items.find((batch) => batch.batchNo === batchNo) : undefined;
  return (
    <Loaded query={useRead(returnRoutes.returnable, { id })}>
      {(bill) => <ReturnForm id={id} bill={bill} held={held} />}
    </Loaded>
  );
}

function BillChooser(narrowing: Narrowing) {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const { role, staff } = useMe();
  // Goods are named by whoever holds them and is sending them up.
  const onlyBuys = role === 'retailer' || staff || narrowing.productId !== undefined;
  const books = [
    ...(onlyBuys ? [] : [{ value: 'sales', label: t('incoming') }]),
    ...(role === 'admin' ? [] : [{ value: 'purchases', label: t('outgoing') }]),
  ];
  const [first] = books;
  return (
    <RecordList
      name={onlyBuys ? 'ownBillsToReturn' : 'billsToReturn'}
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
