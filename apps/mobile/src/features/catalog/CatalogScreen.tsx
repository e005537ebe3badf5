import { marginOf, type CatalogItem, type RangeProduct } from '@dms/domain/catalog';
import { termsInWords } from '@dms/domain/schemes';
import { mdiSaleOutline } from '@mdi/js';
import { useMemo } from 'react';
import { navigate, useCommonText, useFormat, useMe } from '../../platform';
import { Actions, Button, Inline, ItemList, Shield, Stack, Text, type Column, type FilterValues } from '../../ui';
import { BuyerChooser, linesToOrder, NoBuyerYet, QuantityInput, useBuyerId, useDrafts } from '../cart';
import { useShopfront, type Shopfront } from '../pricing';
import { UploadedPicture } from '../uploads';
import { useGroupFilters } from './groupFilters';
import { useText } from './strings';

function NameWithPicture({ name, pictureId }: { name: string; pictureId: string }) {
  return (
    <Inline>
      <UploadedPicture id={pictureId} label={name} size={44} />
      <Stack grow>
        <Text>{name}</Text>
      </Stack>
    </Inline>
  );
}

function useColumns(shopfront: Shopfront | undefined): Column<RangeProduct>[] {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  return useMemo(() => {
    if (!shopfront) return [];
    const { counter } = shopfront;
    const margin: Column<CatalogItem> = {
      title: t('margin'),
      phone: 'footnote',
      align: 'right',
      width: 64,
      cell(item) {
        const bps = marginOf(item);
        return bps !== undefined && f.percent(Math.round(bps / 10) * 10);
      },
    };
    const columns: Column<CatalogItem>[] = [
      {
        title: common('product'),
        cell: ({ name, pictureId }) => (pictureId ? <NameWithPicture name={name} pictureId={pictureId} /> : name),
        flex: 3,
      },
      { title: t('sku'), cell: (item) => item.sku, phone: 'footnote' },
      { title: t('price'), cell: (item) => f.rupees(item.price), align: 'right' },
      { title: t('mrp'), cell: ({ mrp }) => mrp !== null && f.rupees(mrp), phone: 'fact', align: 'right' },
      ...(counter.tier === 'retailer' ? [margin] : []),
      {
        title: t('available'),
        cell: (item) => f.pieces(item.available, item.caseSize),
        phone: 'footnote',
        align: 'right',
      },
      {
        title: t('scheme'),
        phone: 'below',
        flex: 2,
        cell: ({ offers }) =>
          offers.length > 0 && (
            <Inline wrap gap="xs">
              {offers.map(({ type, slabs }, position) => (
                <Shield key={position} tone="good" icon={mdiSaleOutline} label={f.phrase(termsInWords(type, slabs))} />
              ))}
            </Inline>
          ),
      },
      {
        title: common('quantity'),
        width: 120,
        phone: 'value',
        align: 'right',
        cell: (item) =>
          item.available === 0 ? (
            <Shield tone="bad" label={t('out')} />
          ) : (
            <QuantityInput key={item.productId} buyer={counter} product={item} />
          ),
      },
    ];
    return columns.map((column) => ({ ...column, cell: (product) => column.cell(shopfront.itemOf(product)) }));
  }, [shopfront, t, common, f]);
}

function ReviewButton({ buyerOrgId }: { buyerOrgId: string }) {
  const t = useText();
  const count = useDrafts((drafts) => linesToOrder(drafts[buyerOrgId]).length);
  return (
    <Actions>
      <Button
        kind="next"
        label={count > 0 ? `${t('review')} (${count})` : t('review')}
        disabled={count === 0}
        onPress={() => navigate('Cart', { buyerOrgId })}
      />
    </Actions>
  );
}

export default function CatalogScreen() {
  const t = useText();
  const { role } = useMe();
  const buyerOrgId = useBuyerId();
  const query = useShopfront(buyerOrgId);
  const shopfront = query.data;
  const columns = useColumns(shopfront);
  const groupFilters = useGroupFilters(shopfront?.index.groups);
  if (!buyerOrgId) return <NoBuyerYet />;
  return (
    <ItemList
      name="catalog"
      exportAs="catalog"
      request={{ buyerOrgId }}
      scan
      reusesRows
      query={query}
      items={(search: string, filters: FilterValues) => shopfront?.search(search, filters) ?? []}
      columns={columns}
      search={t('search')}
      filters={[
        { name: 'inStock', label: t('inStock'), kind: 'toggle' },
        { name: 'onScheme', label: t('onScheme'), kind: 'toggle' },
        ...groupFilters,
      ]}
      header={role === 'retailer' ? undefined : <BuyerChooser name={shopfront?.counter.name} />}
      empty={{ title: t('none'), message: t('noneHint') }}
      footer={<ReviewButton buyerOrgId={buyerOrgId} />}
    />
  );
}
