import { piecesOf } from '@dms/domain/pricing';
import { invoiceRoutes } from '@dms/domain/receivables';
import { returnConditions, returnRoutes } from '@dms/domain/returns';
import { useState } from 'react';
import { goBack, useCommand, useCommonText, useFormat, useParams, useRead } from '../../platform';
import { Actions, askReason, Board, Button, Chip, CountInput, Inline, LinesList, Loaded, Stack } from '../../ui';
import { useText } from './strings';

export default function NewReturnScreen() {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const id = useParams<'NewReturn'>()?.invoiceId ?? '';
  const query = useRead(invoiceRoutes.get, { id });
  const [condition, setCondition] = useState<(typeof returnConditions)[number]>('saleable');
  const [counts, setCounts] = useState<Record<string, number | null>>({});
  const record = useCommand(returnRoutes.record, { success: ({ number }) => t('credited', { number }) });
  const lines = Object.entries(counts).flatMap(([productId, qty]) =>
    qty === null || qty === 0 ? [] : [{ productId, qty, condition }],
  );

  async function credit() {
    if (
      await askReason({
        title: t('credit'),
        action: t('credit'),
        submit: (reason) => record.send({ id, reason, lines }),
      })
    )
      goBack('Invoices');
  }

  return (
    <Loaded query={query}>
      {(invoice) => (
        <LinesList
          items={invoice.lines}
          keyOf={(line) => line.productId}
          header={
            <Stack>
              <Board label={invoice.buyerName} value={invoice.number} />
              <Inline wrap>
                {returnConditions.map((value) => (
                  <Chip
                    key={value}
                    label={t(value)}
                    selected={value === condition}
                    onPress={() => setCondition(value)}
                  />
                ))}
              </Inline>
            </Stack>
          }
          columns={[
            { title: common('product'), cell: (line) => line.name, flex: 2 },
            {
              title: t('returnable'),
              cell: (line) => f.count(piecesOf(line) - line.creditedPieces),
              phone: 'fact',
              align: 'right',
            },
            {
              title: common('quantity'),
              phone: 'value',
              width: 130,
              cell: ({ productId, name }) => (
                <CountInput
                  width={110}
                  align="right"
                  label={t('piecesOf', { name })}
                  value={counts[productId] ?? null}
                  onChange={(count) => setCounts((before) => ({ ...before, [productId]: count }))}
                />
              ),
            },
          ]}
          footer={
            <Actions>
              <Button kind="next" label={t('credit')} needsNetwork disabled={lines.length === 0} onPress={credit} />
            </Actions>
          }
        />
      )}
    </Loaded>
  );
}
