import { auditRoutes, type AuditEntry } from '@dms/domain/audit';
import { mdiHistory } from '@mdi/js';
import { useState } from 'react';
import { useCommonText, useFormat } from '../../platform';
import { Dialog, Fact, RecordList } from '../../ui';
import { useText } from './strings';

function EntryDialog({ entry, onClose }: { entry: AuditEntry; onClose(): void }) {
  const t = useText();
  const f = useFormat();
  return (
    <Dialog title={entry.text} onClose={onClose}>
      <Fact label={t('record')} value={entry.label} />
      <Fact label={t('who')} value={entry.byName} />
      <Fact label={t('organisation')} value={entry.byOrgName} />
      <Fact label={t('when')} value={f.instant(entry.at)} />
      {entry.details.map((detail) => (
        <Fact key={detail.label} {...detail} />
      ))}
    </Dialog>
  );
}

export default function AuditScreen() {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const [opened, setOpened] = useState<AuditEntry>();
  return (
    <>
      <RecordList
        name="audit"
        route={auditRoutes.list}
        exportAs="audit"
        search={t('searchHint')}
        filters={[
          { name: 'orgId', label: t('onePartner'), kind: 'link' },
          { name: 'userId', label: t('oneUser'), kind: 'link' },
          { name: 'recordId', label: t('oneRecord'), kind: 'link' },
          { name: 'from', label: common('from'), kind: 'date' },
          { name: 'to', label: common('to'), kind: 'date' },
        ]}
        columns={[
          { title: t('what'), cell: ({ text }) => text, flex: 1.3 },
          { title: t('record'), cell: ({ label }) => label, flex: 1.3 },
          { title: t('who'), cell: ({ byName }) => byName },
          { title: t('organisation'), cell: ({ byOrgName }) => byOrgName, phone: 'hidden' },
          { title: t('when'), cell: ({ at }) => f.instant(at), phone: 'status' },
        ]}
        onOpen={setOpened}
        empty={{ title: t('none'), message: t('noneHint'), icon: mdiHistory }}
      />
      {opened && <EntryDialog entry={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}
