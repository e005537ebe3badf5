import { lastDayOf, schemeRoutes, termsInWords } from '@dms/domain/schemes';
import { useState } from 'react';
import { useCommonText, useFormat, useMe, useParams, useRead } from '../../platform';
import { Actions, Board, Button, LinesList, Loaded, Meter, Stack, Text } from '../../ui';
import { Results } from './Results';
import { SchemeDialog } from './SchemeDialog';
import { SchemeShield } from './SchemeShield';
import { useText } from './strings';

export function SchemeView({ id }: { id: string }) {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const { role, staff } = useMe();
  const query = useRead(schemeRoutes.get, { id });
  const [isEditing, setEditing] = useState(false);
  return (
    <Loaded query={query}>
      {(scheme) => (
        <>
          <LinesList
            title={scheme.name}
            query={query}
            items={scheme.products}
            keyOf={(product) => product.id}
            columns={[
              { title: t('products'), cell: ({ name }) => name },
              { title: 'SKU', cell: ({ sku }) => sku },
            ]}
            header={
              <Stack>
                <Board
                  label={[...scheme.orgTypes.map((tier) => common(tier)), ...(scheme.territories ?? [])].join(' · ')}
                  value={f.phrase(termsInWords(scheme.type, [scheme]))}
                  note={`${f.date(scheme.startAt)} – ${f.date(lastDayOf(scheme))}`}
                  aside={<SchemeShield scheme={scheme} />}
                >
                  {scheme.higherSlabs.map((slab) => (
                    <Text key={slab.minQty} variant="heading">
                      {f.phrase(termsInWords(scheme.type, [slab]))}
                    </Text>
                  ))}
                  {scheme.budget !== null && (
                    <Meter
                      label={t('budgetUsed')}
                      value={scheme.budgetUsed ?? 0}
                      max={scheme.budget}
                      note={t('usedOf', { used: f.rupees(scheme.budgetUsed ?? 0), budget: f.rupees(scheme.budget) })}
                    />
                  )}
                </Board>
                {role === 'admin' && scheme.status !== 'upcoming' && <Results id={id} />}
              </Stack>
            }
            footer={
              role === 'admin' &&
              !staff && (
                <Actions>
                  <Button label={common('edit')} onPress={() => setEditing(true)} />
                </Actions>
              )
            }
          />
          {isEditing && <SchemeDialog scheme={scheme} onClose={() => setEditing(false)} />}
        </>
      )}
    </Loaded>
  );
}

export default function SchemeScreen() {
  return <SchemeView id={useParams<'Scheme'>().id} />;
}
