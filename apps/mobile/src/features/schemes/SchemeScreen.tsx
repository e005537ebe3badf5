import { schemeRoutes } from '@dms/domain/schemes';
import { useState } from 'react';
import { useCommonText, useFormat, useMe, useParams, useRead } from '../../platform';
import { Actions, Board, Button, LinesList, Loaded } from '../../ui';
import { lastDayOf, SchemeDialog } from './SchemeDialog';
import { useTermsInWords, useText } from './strings';

export default function SchemeScreen() {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const inWords = useTermsInWords();
  const { role } = useMe();
  const query = useRead(schemeRoutes.get, useParams<'Scheme'>());
  const [isEditing, setEditing] = useState(false);
  return (
    <Loaded query={query}>
      {(scheme) => (
        <>
          <LinesList
            title={scheme.name}
            query={query}
            items={scheme.products}
            keyOf={({ id }) => id}
            columns={[{ title: t('products'), cell: ({ name }) => name }]}
            header={
              <Board
                label={scheme.orgTypes.map((tier) => common(tier)).join(', ')}
                value={inWords(scheme)}
                note={`${f.date(scheme.startAt)} – ${f.date(lastDayOf(scheme))}`}
              />
            }
            footer={
              role === 'admin' && (
                <Actions>
                  <Button kind="next" label={common('edit')} onPress={() => setEditing(true)} />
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
