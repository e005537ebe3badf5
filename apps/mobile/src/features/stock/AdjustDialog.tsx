import { productRoutes } from '@dms/domain/catalog';
import { field } from '@dms/domain/core';
import { batchNumber, ledgerWords, stockRoutes } from '@dms/domain/stock';
import { useState } from 'react';
import * as z from 'zod';
import { call, useCommonText, useFormat } from '../../platform';
import {
  ChoiceField,
  DateField,
  FormDialog,
  MoneyField,
  PiecesField,
  RecordField,
  Text,
  TextField,
  useSchemaForm,
} from '../../ui';
import { useText } from './strings';

/** The reason says which way the goods go, so nobody types a minus. A count has a screen of its own. */
const signOf = { opening: 1, production: 1, damage: -1, expiry: -1, counterSale: -1 } as const;
const reasons = Object.keys(signOf) as (keyof typeof signOf)[];

const adjustment = z.object({
  reason: z.enum(reasons),
  lines: z.tuple([
    z.object({
      productId: field.id,
      qty: field.pieces.positive(),
      batchNo: batchNumber.min(1).optional(),
      expiry: field.date.optional(),
      mrp: field.positivePaise.optional(),
    }),
  ]),
});

interface Props {
  orgId: string;
  product?: { productId: string; caseSize: number; tracksBatches: boolean };
  onClose(): void;
}

export function AdjustDialog({ orgId, product, onClose }: Props) {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const [{ caseSize, tracksBatches }, setPicked] = useState(product ?? { caseSize: 1, tracksBatches: false });
  const form = useSchemaForm(adjustment, {
    defaults: { reason: 'opening', lines: [{ productId: product?.productId }] },
    send: ({ reason, lines: [{ productId, qty, batchNo, ...printed }] }) => {
      const batch = tracksBatches && { batchNo, ...(signOf[reason] > 0 && printed) };
      return call(stockRoutes.adjust, { orgId, reason, lines: [{ productId, qty: qty * signOf[reason], ...batch }] });
    },
    success: t('adjusted'),
    onDone: onClose,
  });
  const reason = form.watch('reason');
  const comesIn = signOf[reason] > 0;
  return (
    <FormDialog form={form} title={t('adjust')} label={common('save')} onClose={onClose}>
      {!product && (
        <RecordField
          form={form}
          name="lines.0.productId"
          label={common('product')}
          route={productRoutes.list}
          request={{}}
          optionOf={({ id, name, sku }) => ({ value: id, label: name, detail: sku })}
          onPick={setPicked}
        />
      )}
      <ChoiceField form={form} name="reason" label={common('reason')} options={f.options(reasons, ledgerWords)} />
      <PiecesField form={form} name="lines.0.qty" label={t(comesIn ? 'piecesIn' : 'piecesOut')} caseSize={caseSize} />
      {tracksBatches && (
        <TextField
          form={form}
          name="lines.0.batchNo"
          label={t('batchNo')}
          autoCapitalize="characters"
          optional={!comesIn}
          hint={comesIn ? undefined : t('earliestFirst')}
        />
      )}
      {tracksBatches && comesIn && (
        <>
          <DateField form={form} name="lines.0.expiry" label={t('expiry')} optional />
          <MoneyField form={form} name="lines.0.mrp" label={t('batchMrp')} optional />
        </>
      )}
      {(reason === 'damage' || reason === 'expiry') && <Text variant="small">{t('keptApart')}</Text>}
    </FormDialog>
  );
}
