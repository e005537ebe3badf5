import { copyRoutes } from '@dms/domain/catalog';
import { reasonInWords, suggestionRoute } from '@dms/domain/suggestions';
import { mdiLightbulbOnOutline } from '@mdi/js';
import { useState } from 'react';
import { navigate, useCommonText, useFormat, useMe, useRead } from '../../platform';
import { Actions, Button, EmptyState, LinesList, Loaded, PiecesInput } from '../../ui';
import { BuyerChooser, NoBuyerYet, useBuyerId } from './BuyerChooser';
import { fillCart } from './fillCart';
import { useText } from './strings';

function Suggested({ buyerOrgId }: { buyerOrgId: string }) {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const { role } = useMe();
  const query = useRead(suggestionRoute, { buyerOrgId });
  const name = useRead(copyRoutes.counter, { buyerOrgId }).data?.name;
  const [typed, setTyped] = useState<Record<string, number>>({});
  return (
    <Loaded query={query}>
      {({ lines: suggested }) => {
        const lines = suggested.map((line) => ({ ...line, qty: typed[line.productId] ?? line.qty }));
        const kept = lines.filter(({ qty }) => qty > 0);
        return (
          <LinesList
            query={query}
            items={lines}
            keyOf={(line) => line.productId}
            header={role === 'retailer' ? undefined : <BuyerChooser name={name} />}
            columns={[
              { title: common('product'), cell: (line) => line.name, flex: 2 },
              { title: t('why'), cell: (line) => f.phrase(reasonInWords(line)), flex: 3 },
              {
                title: common('quantity'),
                width: 112,
                phone: 'value',
                align: 'right',
                cell: (line) => (
                  <PiecesInput
                    width={112}
                    align="right"
                    label={t('quantityOf', { name: line.name })}
                    caseSize={line.caseSize}
                    value={line.qty || null}
                    onChange={(qty) => setTyped({ ...typed, [line.productId]: qty || 0 })}
                  />
                ),
              },
            ]}
            whenEmpty={
              <EmptyState
                icon={mdiLightbulbOnOutline}
                title={t('nothingDue')}
                message={t('nothingDueHint')}
                action={<Button label={t('catalog')} onPress={() => navigate('Catalog', { buyerOrgId })} />}
              />
            }
            footer={
              lines.length > 0 && (
                <Actions>
                  <Button
                    kind="next"
                    label={t('addToCart', { lines: kept.length })}
                    disabled={kept.length === 0}
                    onPress={() => fillCart({ id: buyerOrgId, name: name ?? '' }, kept)}
                  />
                </Actions>
              )
            }
          />
        );
      }}
    </Loaded>
  );
}

export default function SuggestedScreen() {
  const buyerOrgId = useBuyerId();
  return buyerOrgId ? <Suggested key={buyerOrgId} buyerOrgId={buyerOrgId} /> : <NoBuyerYet />;
}
