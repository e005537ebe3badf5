import { listExportRoute } from '@dms/domain/core';
import {
  importKinds,
  importLimits,
  importRoutes,
  importRules,
  mayImport,
  type AppliedImport,
  type ImportKind,
} from '@dms/domain/imports';
import { mdiTrayArrowDown } from '@mdi/js';
import { useState } from 'react';
import { messageOf, pickFile, useCommand, useDownload, useFormat, useMe, useParams } from '../../platform';
import { Actions, Banner, Button, Chip, Chips, Inline, Screen, Section, Text } from '../../ui';
import { Imported } from './Imported';
import { Preview } from './Preview';
import { useText } from './strings';

/** The lists whose export imports again. */
const presentLists: Partial<Record<ImportKind, string>> = {
  products: 'products',
  prices: 'prices',
  partners: 'partners',
  stock: 'batches',
};

export default function ImportScreen() {
  const t = useText();
  const f = useFormat();
  const me = useMe();
  const kinds = importKinds.filter((known) => mayImport(me, known));
  const linked = useParams<'Import'>()?.kind;
  const [chosen, setChosen] = useState<{ kind: ImportKind; over: string | undefined }>();
  const wanted = chosen && chosen.over === linked ? chosen.kind : linked;
  const [file, setFile] = useState<{ id: string; name: string; kind: ImportKind; applied?: AppliedImport }>();
  const kind = file?.kind ?? kinds.find((known) => known === wanted) ?? kinds[0] ?? 'order';
  const send = useCommand(importRoutes.upload);
  const template = useDownload(importRoutes.template);
  const present = useDownload(listExportRoute);
  const list = presentLists[kind];

  async function chooseFile() {
    const picked = await pickFile('any');
    if (!picked) return;
    setFile(undefined);
    // A refusal stays on the screen, as `send.error`.
    const sent = await send
      .send({ kind, fileName: picked.name.slice(-255) }, { file: picked, refetch: false })
      .catch(() => undefined);
    if (sent) setFile({ id: sent.id, name: picked.name, kind });
  }

  if (file?.applied)
    return <Imported kind={kind} fileName={file.name} applied={file.applied} onMore={() => setFile(undefined)} />;
  if (file)
    return (
      <Preview
        key={file.id}
        {...file}
        onAnother={() => setFile(undefined)}
        onApplied={(applied) => setFile({ ...file, applied })}
      />
    );
  return (
    <Screen
      title={t('importOf', { kind: t(kind) })}
      width="form"
      footer={
        <Actions>
          <Button
            kind="next"
            label={t(send.pending ? 'reading' : 'chooseFile')}
            needsNetwork
            loading={send.pending}
            onPress={chooseFile}
          />
        </Actions>
      }
    >
      {kinds.length > 1 && (
        <Section title={t('what')}>
          <Chips>
            {kinds.map((option) => (
              <Chip
                key={option}
                label={t(option)}
                selected={option === kind}
                onPress={() => setChosen({ kind: option, over: linked })}
              />
            ))}
          </Chips>
        </Section>
      )}
      <Section title={t(kind)}>
        <Text>{t(`${kind}Hint`)}</Text>
        <Text variant="small">
          {t('limits', { rows: f.count(importRules[kind].maxRows), megabytes: importLimits.fileBytes / 2 ** 20 })}
        </Text>
        <Inline wrap gap="sm">
          <Button
            icon={mdiTrayArrowDown}
            label={t('template')}
            needsNetwork
            loading={template.pending}
            onPress={() => template.run({ kind })}
          />
          {list && (
            <Button
              icon={mdiTrayArrowDown}
              label={t('present')}
              needsNetwork
              loading={present.pending}
              onPress={() => present.run({ name: list })}
            />
          )}
        </Inline>
      </Section>
      {send.error ? <Banner tone="bad" message={messageOf(send.error)} /> : null}
    </Screen>
  );
}
