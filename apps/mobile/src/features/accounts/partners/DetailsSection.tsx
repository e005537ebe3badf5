import type { Org } from '@dms/domain/accounts';
import { useState } from 'react';
import { useCommonText, useMe } from '../../../platform';
import { Button, Section } from '../../../ui';
import { DetailFacts } from './fields';
import { DetailsDialog } from './partnerDialogs';
import { useText } from './strings';

export function DetailsSection({ org }: { org: Org }) {
  const t = useText();
  const common = useCommonText();
  const { role, staff } = useMe();
  const [editing, setEditing] = useState(false);
  const edit = role === 'admin' && !staff && (
    <Button kind="text" label={common('edit')} spoken={t('editDetails')} onPress={() => setEditing(true)} />
  );
  return (
    <>
      <Section title={t('details')} action={edit}>
        <DetailFacts of={org} />
      </Section>
      {editing && <DetailsDialog org={org} onClose={() => setEditing(false)} />}
    </>
  );
}
