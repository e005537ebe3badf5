import { MAX_E_INVOICE_LINES } from '@dms/domain/accounting';
import { sumBy } from '@dms/domain/core';
import { deliveryRoutes, type DispatchPlan } from '@dms/domain/deliveries';
import { pickBatches } from '@dms/domain/stock';
import { useState } from 'react';
import { replace, useCommand, useCommonText, useFormat, useParams, useRead } from '../../platform';
import { Actions, Banner, Board, Button, Dialog, Inline, LinesList, Loaded, Stack, Text, type Column } from '../../ui';
import { useBatchText, useBillingGate } from '../receivables';
import { useText } from './strings';
import { lineName, useKeepTyped, usePieceCounts } from './usePieceCounts';

type Line = DispatchPlan['lines'][number];
type Picked = ReturnType<typeof pickBatches>;

const hasBatches = (line: Line) => line.batches.some(({ batchNo }) => batchNo);
const piecesIn = (batches: Picked) => sumBy(batches, ({ pieces }) => pieces);

function BatchDialog({
  line,
  picked,
  onPick,
  onClose,
}: {
  line: Line;
  picked: Picked;
  onPick(batches: Picked): void;
  onClose(): void;
}) {
  const t = useText();
  const f = useFormat();
  const batchText = useBatchText();
  const held = line.batches.map((batch) => ({ ...line, ...batch }));
  const { countOf, inputFor, areValid } = usePieceCounts(held, ({ onHand }) => onHand, {
    startOf: ({ batchNo }) => picked.find((batch) => batch.batchNo === batchNo)?.pieces ?? null,
  });
  function done() {
    if (!areValid()) return;
    onPick(held.map((batch) => ({ ...batch, pieces: countOf(batch) })).filter(({ pieces }) => pieces > 0));
    onClose();
  }
  const footer = (
    <Actions>
      <Button kind="next" label={useCommonText()('done')} onPress={done} />
    </Actions>
  );
  return (
    <Dialog title={line.name} onClose={onClose} footer={footer}>
      <Text variant="small">{t('leftOf', { left: f.pieces(line.left, line.caseSize) })}</Text>
      {held.map((batch) => (
        <Inline key={batch.batchNo} gap="lg">
          <Stack grow gap="none">
            <Text>{batchText([batch])}</Text>
            <Text variant="small">{t('inStock', { pieces: f.pieces(batch.onHand, line.caseSize) })}</Text>
          </Stack>
          {inputFor(batch, t('sendOf', { name: lineName(batch) }))}
        </Inline>
      ))}
    </Dialog>
  );
}

function DispatchForm({ id, plan }: { id: string; plan: DispatchPlan }) {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const batchText = useBatchText();
  const { countOf, inputFor, areValid, set, isChanged } = usePieceCounts(plan.lines, (line) => line.left);
  const [chosen, setChosen] = useState<Record<string, Picked>>({});
  const [editing, setEditing] = useState<Line>();
  const leave = useKeepTyped(isChanged);
  const billing = useBillingGate();
  const dispatch = useCommand(deliveryRoutes.dispatch, {
    onDone: (note) => leave(() => replace('Delivery', { id: note.id })),
  });

  /** The seller's own choice for as long as it adds up to the quantity, and otherwise the earliest expiry. */
  function batchesOf(line: Line) {
    const own = chosen[line.productId];
    return own && piecesIn(own) === countOf(line) ? own : pickBatches(line.batches, countOf(line) || 0);
  }

  function pick(line: Line, batches: Picked) {
    setChosen({ ...chosen, [line.productId]: batches });
    set(line, piecesIn(batches));
  }

  const sending = plan.lines.filter((line) => countOf(line) > 0);
  const toLine = (line: Line) => {
    const batches = batchesOf(line).map(({ batchNo, pieces }) => ({ batchNo, pieces }));
    // What is shown is what goes. If it falls short, the server says why.
    const isWhole = hasBatches(line) && sumBy(batches, ({ pieces }) => pieces) === countOf(line);
    return { productId: line.productId, qty: countOf(line), batches: isWhole ? batches : undefined };
  };

  const batchColumn: Column<Line> = {
    title: t('batch'),
    phone: 'below',
    flex: 3,
    cell: (line) =>
      hasBatches(line) && (
        <Inline spread>
          <Stack grow>
            <Text variant="small">{batchText(batchesOf(line), line.caseSize)}</Text>
          </Stack>
          <Button
            kind="text"
            label={t('change')}
            spoken={t('batchesOf', { name: line.name })}
            onPress={() => setEditing(line)}
          />
        </Inline>
      ),
  };
  return (
    <>
      <LinesList
        items={plan.lines}
        keyOf={(line) => line.productId}
        header={
          <Stack>
            <Board label={plan.buyerName} value={plan.number} note={t('dispatchHint')} />
            {billing.gate}
            {plan.buyerIsRegistered && sending.length > MAX_E_INVOICE_LINES && (
              <Banner
                tone="warn"
                message={t('tooManyLines', { most: f.count(MAX_E_INVOICE_LINES), lines: f.count(sending.length) })}
                action={
                  <Button
                    kind="text"
                    label={t('sendFirst', { most: f.count(MAX_E_INVOICE_LINES) })}
                    onPress={() => sending.slice(MAX_E_INVOICE_LINES).forEach((line) => set(line, null))}
                  />
                }
              />
            )}
          </Stack>
        }
        columns={[
          { title: common('product'), cell: (line) => line.name, flex: 2 },
          ...(plan.lines.some(hasBatches) ? [batchColumn] : []),
          { title: t('left'), cell: (line) => f.pieces(line.left, line.caseSize), phone: 'fact', align: 'right' },
          {
            title: t('send'),
            cell: (line) => inputFor(line, t('sendOf', { name: line.name })),
            phone: 'value',
            width: 130,
          },
        ]}
        footer={
          <Actions>
            <Button
              kind="next"
              label={t('dispatch')}
              needsNetwork
              disabled={sending.length === 0}
              loading={dispatch.pending}
              onPress={() => areValid() && billing.ask(() => dispatch.run({ id, lines: sending.map(toLine) }))}
            />
          </Actions>
        }
      />
      {editing && (
        <BatchDialog
          line={editing}
          picked={batchesOf(editing)}
          onPick={(batches) => pick(editing, batches)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}

export default function DispatchScreen() {
  const id = useParams<'Dispatch'>().orderId;
  return <Loaded query={useRead(deliveryRoutes.plan, { id })}>{(plan) => <DispatchForm id={id} plan={plan} />}</Loaded>;
}
