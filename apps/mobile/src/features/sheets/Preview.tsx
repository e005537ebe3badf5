import { orgRoutes } from '@dms/domain/accounts';
import type { AppliedImport, ImportKind, ImportPreview } from '@dms/domain/imports';
import { useState } from 'react';
import { useCommonText, useFormat, useMe } from '../../platform';
import {
  Actions,
  Banner,
  Board,
  Button,
  Columns,
  confirm,
  Loaded,
  Meter,
  RecordPickerDialog,
  Screen,
  Stack,
} from '../../ui';
import { fillCart } from '../cart';
import { ColumnChoices } from './ColumnChoices';
import { OutcomeCounts, Problems, Samples } from './findings';
import { useText } from './strings';
import { useImport } from './useImport';

interface Props {
  id: string;
  name: string;
  kind: ImportKind;
  onAnother(): void;
  onApplied(applied: AppliedImport): void;
}

function Verdict({ fileName, preview }: { fileName: string; preview: ImportPreview }) {
  const t = useText();
  const f = useFormat();
  const { missing, refused, created, changed } = preview;
  const count = refused || created + changed;
  const verdict =
    missing.length > 0
      ? t('needsColumns')
      : count === 0
        ? t('nothingToDo')
        : t(refused > 0 ? 'refusedRows' : 'ready', { count, rows: f.count(count) });
  return (
    <Board label={fileName} value={verdict} note={refused > 0 && t('allOrNone')}>
      {missing.length === 0 && <OutcomeCounts counts={preview} />}
    </Board>
  );
}

/** A partner orders for itself, and the company's people for a buyer whom they choose. */
function ToCartButton({ lines, disabled }: { lines: ImportPreview['lines']; disabled: boolean }) {
  const t = useText();
  const common = useCommonText();
  const me = useMe();
  const [isPicking, setPicking] = useState(false);
  const ordersForOthers = me.role === 'admin' || me.role === 'salesRep';
  return (
    <>
      <Button
        kind="next"
        label={t('toCart')}
        disabled={disabled}
        onPress={() => (ordersForOthers ? setPicking(true) : fillCart({ id: me.orgId, name: me.org.name }, lines))}
      />
      {isPicking && (
        <RecordPickerDialog
          title={t('forWhom')}
          route={orgRoutes.list}
          request={me.role === 'admin' ? { parentOrgId: me.orgId } : {}}
          optionOf={({ id, name, type }) => ({ value: id, label: name, detail: common(type) })}
          onPick={(buyer) => fillCart(buyer, lines)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

export function Preview({ id, name, kind, onAnother, onApplied }: Props) {
  const t = useText();
  const f = useFormat();
  const { choices, choose, preview: query, apply, isApplying, progress } = useImport(id);
  const { created = 0, changed = 0, refused = 0, lines = [] } = query.data ?? {};
  const cannotApply = Boolean(progress) || query.isError || refused > 0 || created + changed === 0;

  async function applyOnceSure() {
    const message = t('applyMessage', { created: f.count(created), changed: f.count(changed) });
    const applied = (await confirm({ title: t('applyTitle'), message, action: t('apply') })) && (await apply());
    if (applied) onApplied(applied);
  }

  const footer = (
    <Stack gap="sm">
      {progress && (
        <Meter
          label={t(progress.stage)}
          value={progress.done}
          max={progress.total}
          note={
            progress.done > 0
              ? t('doneOf', { done: f.count(progress.done), total: f.count(progress.total) })
              : undefined
          }
        />
      )}
      <Actions>
        <Button label={t('anotherFile')} disabled={isApplying} onPress={onAnother} />
        {kind === 'order' ? (
          <ToCartButton lines={lines} disabled={cannotApply} />
        ) : (
          <Button
            kind="next"
            label={t('apply')}
            needsNetwork
            loading={isApplying}
            disabled={cannotApply}
            onPress={applyOnceSure}
          />
        )}
      </Actions>
    </Stack>
  );

  return (
    <Screen title={t('importOf', { kind: t(kind) })} footer={footer}>
      <Loaded query={query}>
        {(preview) => (
          <>
            <Verdict fileName={name} preview={preview} />
            {preview.notes.map((note) => (
              <Banner key={note} message={note} />
            ))}
            <Problems id={id} problems={preview.problems} />
            <Columns min={340}>
              <ColumnChoices {...{ kind, preview, choices, choose }} />
              <Samples kind={kind} samples={preview.samples} />
            </Columns>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
