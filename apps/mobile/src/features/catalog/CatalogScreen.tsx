import { catalogRoutes, type CatalogItem } from '@dms/domain/catalog';
import { navigate, useCommonText, useFormat, useMe, useOfflineCopy, useOnline } from '../../platform';
import {
  Actions,
  Button,
  EmptyState,
  Inline,
  ItemList,
  PiecesInput,
  RecordList,
  Screen,
  Shield,
  type Column,
} from '../../ui';
import { BuyerChooser, putInCart, useBuyerId, useCartLines } from '../cart';
import { useTermsInWords } from '../schemes';
import { useText } from './strings';

const hasEveryWord = ({ name, sku }: CatalogItem, search: string) =>
  search.split(/\s+/).every((word) => `${name} ${sku}`.toLowerCase().includes(word));

export default function CatalogScreen() {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const inWords = useTermsInWords();
  const { role } = useMe();
  const isOnline = useOnline();
  const buyerOrgId = useBuyerId();
  const copy = useOfflineCopy(catalogRoutes.list, { buyerOrgId }, { enabled: Boolean(buyerOrgId) });
  const inCart = new Map(
    useCartLines(buyerOrgId)
      .filter(({ qty }) => qty > 0)
      .map(({ productId, qty }) => [productId, qty]),
  );

  if (!buyerOrgId) {
    return (
      <Screen width="form">
        <EmptyState title={t('whoFor')} message={t('whoForHint')} />
        <BuyerChooser />
      </Screen>
    );
  }
  const columns: Column<CatalogItem>[] = [
    { title: common('product'), cell: (item) => item.name, flex: 2 },
    { title: t('sku'), cell: (item) => item.sku },
    { title: t('price'), cell: (item) => f.rupees(item.price), align: 'right' },
    {
      title: t('available'),
      cell: (item) => f.pieces(item.available, item.caseSize),
      phone: 'fact',
      align: 'right',
    },
    {
      title: t('scheme'),
      phone: 'below',
      flex: 2,
      cell: ({ offers }) =>
        offers.length > 0 && (
          <Inline wrap gap="xs">
            {offers.flatMap(({ id, type, slabs }) =>
              slabs.map((slab) => <Shield key={id + slab.minQty} tone="good" label={inWords({ type, ...slab })} />),
            )}
          </Inline>
        ),
    },
    {
      title: common('quantity'),
      width: 140,
      phone: 'value',
      cell: (item) =>
        item.available === 0 ? (
          <Shield tone="bad" label={t('out')} />
        ) : (
          <PiecesInput
            width={96}
            align="right"
            label={t('quantityOf', { name: item.name })}
            caseSize={item.caseSize}
            value={inCart.get(item.productId) ?? null}
            onChange={(qty) => putInCart(buyerOrgId, [{ ...item, qty: qty ?? 0 }])}
          />
        ),
    },
  ];
  const list = {
    name: 'catalog',
    columns,
    keyOf: (item: CatalogItem) => item.productId,
    search: t('search'),
    header: role === 'retailer' ? undefined : <BuyerChooser />,
    empty: { title: t('none'), message: t('noneHint') },
    footer: (
      <Actions>
        <Button
          kind="next"
          label={inCart.size > 0 ? `${t('review')} (${inCart.size})` : t('review')}
          disabled={inCart.size === 0}
          onPress={() => navigate('Cart')}
        />
      </Actions>
    ),
  };
  if (!isOnline && copy.data) return <ItemList {...list} items={copy.data} query={copy} matches={hasEveryWord} />;
  return <RecordList {...list} route={catalogRoutes.list} request={{ buyerOrgId }} />;
}
