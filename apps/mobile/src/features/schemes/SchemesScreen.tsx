import { schemeRoutes } from '@dms/domain/schemes';
import { useState } from 'react';
import { navigate, useCommonText, useFormat, useMe } from '../../platform';
import { RecordList } from '../../ui';
import { lastDayOf, SchemeDialog } from './SchemeDialog';
import { useTermsInWords, useText } from './strings';

export default function SchemesScreen() {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const inWords = useTermsInWords();
  const { role } = useMe();
  const [isAdding, setAdding] = useState(false);
  return (
    <>
      <RecordList
        name="schemes"
        route={schemeRoutes.list}
        request={{}}
        columns={[
          { title: t('name'), cell: (scheme) => scheme.name },
          { title: t('terms'), cell: inWords },
          {
            title: t('tiers'),
            cell: ({ orgTypes }) => orgTypes.map((tier) => common(tier)).join(', '),
            phone: 'hidden',
          },
          { title: t('lastDay'), cell: (scheme) => f.date(lastDayOf(scheme)), phone: 'fact' },
        ]}
        onOpen={({ id }) => navigate('Scheme', { id })}
        actions={role === 'admin' ? [{ label: t('add'), kind: 'next', onPress: () => setAdding(true) }] : []}
        empty={{ title: t('none'), message: t('noneHint') }}
      />
      {isAdding && <SchemeDialog onClose={() => setAdding(false)} />}
    </>
  );
}
