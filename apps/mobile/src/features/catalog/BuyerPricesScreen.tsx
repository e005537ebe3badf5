import { copyRoutes, priceRoutes, productRoutes, type OwnPrice } from '@dms/domain/catalog';
import { field } from '@dms/domain/core';
import { useState } from 'react';
import { call, useCommand, useCommonText, useFormat, useMe, useParams, useRead } from '../../platform';
import { Button, FormDialog, MoneyField, RecordField, RecordList, useSchemaForm } from '../../ui';
import { useText } from './strings';

const fields = priceRoutes.setOwn.input.extend({ price: field.paise });

function OwnPriceDialog({ buyerOrgId, current, onClose }: { buyerOrgId: string; current?: OwnPrice; onClose(): void }) {
  const t = useText();
  const common = useCommonText();
  const outcome = { success: common('saved'), onDone: onClose };
  const remove = useCommand(priceRoutes.setOwn, outcome);
  const form = useSchemaForm(fields, {
    defaults: { buyerOrgId, productId: current?.productId, price: current?.price },
    send: (values) => call(priceRoutes.setOwn, values),
    ...outcome,
  });
  return (
    <FormDialog form={form} title={current?.name ?? t('addOwnPrice')} label={common('save')} onClose={onClose}>
      {!current && (
        <RecordField
          form={form}
          name="productId"
          label={common('product')}
          route={productRoutes.list}
          request={{ active: true }}
          optionOf={({ id, name, sku }) => ({ value: id, label: name, detail: sku })}
        />
      )}
      <MoneyField form={form} name="price" label={t('ownPrice')} hint={t('beforeTax')} />
      {current && (
        <Button
          label={t('useTierPrice')}
          needsNetwork
          loading={remove.pending}
          onPress={() => remove.run({ buyerOrgId, productId: current.productId, price: null })}
        />
      )}
    </FormDialog>
  );
}

export default function BuyerPricesScreen() {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const { staff } = useMe();
  const { orgId: buyerOrgId } = useParams<'BuyerPrices'>();
  const name = useRead(copyRoutes.counter, { buyerOrgId }).data?.name;
  const [editing, setEditing] = useState<{ current?: OwnPrice }>();
  return (
    <>
      <RecordList
        name="ownPrices"
        exportAs="own-prices"
        title={name && t('pricesOf', { name })}
        route={priceRoutes.listOwn}
        request={{ buyerOrgId }}
        keyOf={(row) => row.productId}
        search={t('search')}
        columns={[
          { title: common('product'), cell: (row) => row.name, flex: 2 },
          { title: t('sku'), cell: (row) => row.sku },
          { title: t('mrp'), cell: ({ mrp }) => mrp !== null && f.rupees(mrp), phone: 'fact', align: 'right' },
          { title: t('tierPrice'), cell: (row) => f.rupees(row.tierPrice), phone: 'fact', align: 'right' },
          { title: t('ownPrice'), cell: (row) => f.rupees(row.price), phone: 'value', align: 'right' },
        ]}
        onOpen={staff ? undefined : (current) => setEditing({ current })}
        actions={[!staff && { label: t('addOwnPrice'), kind: 'next', onPress: () => setEditing({}) }]}
        empty={{ title: t('noOwnPrices'), message: t('noOwnPricesHint') }}
      />
      {editing && <OwnPriceDialog buyerOrgId={buyerOrgId} {...editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
