import { partnerTypes } from '@dms/domain/core';
import { lastDayOf, schemeRoutes, schemeStatuses, termsInWords } from '@dms/domain/schemes';
import { useState } from 'react';
import { navigate, useCommonText, useFormat, useMe } from '../../platform';
import { labelled, RecordList } from '../../ui';
import { SchemeDialog } from './SchemeDialog';
import { SchemeView } from './SchemeScreen';
import { SchemeShield } from './SchemeShield';
import { useText } from './strings';

export default function SchemesScreen() {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const { role, staff } = useMe();
  const [isAdding, setAdding] = useState(false);
  const isAdmin = role === 'admin';
  const sells = role !== 'retailer' && role !== 'salesRep';
  const statusFilter = {
    name: 'status',
    label: common('status'),
    options: labelled(schemeStatuses, t),
  };
  const tierFilter = {
    name: 'tier',
    label: t('tiers'),
    options: labelled(partnerTypes, common),
  };
  return (
    <>
      <RecordList
        name="schemes"
        exportAs="schemes"
        route={schemeRoutes.list}
        request={{}}
        filters={[...(isAdmin ? [statusFilter] : []), ...(sells ? [tierFilter] : [])]}
        columns={[
          { title: common('name'), cell: (scheme) => scheme.name },
          {
            title: t('terms'),
            cell: (scheme) => f.phrase(termsInWords(scheme.type, [scheme, ...scheme.higherSlabs])),
            flex: 2,
          },
          {
            title: t('tiers'),
            cell: ({ orgTypes, territories }) =>
              [...orgTypes.map((tier) => common(tier)), ...(territories ?? [])].join(', '),
            phone: sells ? 'fact' : 'hidden',
          },
          { title: t('lastDay'), cell: (scheme) => f.date(lastDayOf(scheme)), phone: 'fact' },
          {
            title: common('status'),
            cell: (scheme) => <SchemeShield scheme={scheme} />,
            phone: isAdmin ? 'status' : 'hidden',
          },
        ]}
        onOpen={({ id }) => navigate('Scheme', { id })}
        detail={({ id }) => <SchemeView id={id} />}
        actions={[isAdmin && !staff && { label: t('add'), kind: 'next', onPress: () => setAdding(true) }]}
        empty={{ title: t('none'), message: t('noneHint') }}
      />
      {isAdding && <SchemeDialog onClose={() => setAdding(false)} />}
    </>
  );
}
