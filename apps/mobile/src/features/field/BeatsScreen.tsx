import { orgRoutes } from '@dms/domain/accounts';
import { limits } from '@dms/domain/core';
import { beatRoutes, weekdayNames, weekdays, weekdaysInWords, type ShopBeats } from '@dms/domain/field';
import { useState } from 'react';
import { useCommonText, useFormat, useMe, useRead } from '../../platform';
import { FormDialog, MultiSelectField, RecordList, useCommandForm, type Option } from '../../ui';
import { useText } from './strings';

function BeatDialog({ shop, days, onClose }: { shop: ShopBeats; days: Option[]; onClose(): void }) {
  const t = useText();
  const common = useCommonText();
  const form = useCommandForm(beatRoutes.set, { defaults: { id: shop.id, weekdays: shop.weekdays }, onDone: onClose });
  return (
    <FormDialog form={form} title={shop.name} label={common('save')} onClose={onClose}>
      <MultiSelectField form={form} name="weekdays" label={t('visitOn')} options={days} />
    </FormDialog>
  );
}

export default function BeatsScreen() {
  const t = useText();
  const f = useFormat();
  const isAdmin = useMe().role === 'admin';
  const [editing, setEditing] = useState<ShopBeats>();
  const territories =
    useRead(orgRoutes.territories, { limit: limits.pageSize }, { enabled: isAdmin }).data?.items ?? [];
  const days = f.options(weekdays, weekdayNames);
  return (
    <>
      <RecordList
        name="beats"
        exportAs="beats"
        route={beatRoutes.list}
        request={{}}
        search={t('searchShops')}
        filters={[
          { name: 'weekday', label: t('day'), options: days },
          ...(isAdmin
            ? [
                {
                  name: 'territory',
                  label: t('territory'),
                  options: territories.map(({ name }) => ({ value: name, label: name })),
                },
              ]
            : []),
        ]}
        columns={[
          { title: t('shop'), cell: (shop) => shop.name },
          { title: t('territory'), cell: (shop) => shop.territory, phone: isAdmin ? 'subtitle' : 'hidden' },
          {
            title: t('visitOn'),
            cell: (shop) => f.phrase(weekdaysInWords(shop.weekdays)) || t('noDays'),
            flex: 2,
          },
        ]}
        onOpen={setEditing}
        empty={{ title: t('noShops'), message: t('noShopsHint') }}
      />
      {editing && <BeatDialog shop={editing} days={days} onClose={() => setEditing(undefined)} />}
    </>
  );
}
