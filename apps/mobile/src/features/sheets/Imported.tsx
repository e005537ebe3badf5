import type { AppliedImport, ImportKind } from '@dms/domain/imports';
import { useState } from 'react';
import { deliverFile, messageOf, navigate, toast } from '../../platform';
import { Actions, Banner, Board, Button, Screen, useLeaveGuard } from '../../ui';
import { OutcomeCounts } from './findings';
import { useText } from './strings';

interface Props {
  kind: ImportKind;
  fileName: string;
  applied: AppliedImport;
  onMore(): void;
}

const lists = {
  products: 'Products',
  prices: 'Products',
  partners: 'Partners',
  stock: 'Stock',
  balances: 'Collections',
  order: 'Orders',
} as const;

export function Imported({ kind, fileName, applied, onMore }: Props) {
  const t = useText();
  const { passwordSheet } = applied;
  const [isSaved, setSaved] = useState(!passwordSheet);
  useLeaveGuard(!isSaved);

  const savePasswords = () =>
    deliverFile(
      { name: 'passwords.csv', type: 'text/csv', bytes: new TextEncoder().encode(passwordSheet) },
      'save',
    ).then(
      () => setSaved(true),
      (error) => toast.error(messageOf(error)),
    );

  return (
    <Screen
      width="form"
      title={t('importOf', { kind: t(kind) })}
      footer={
        <Actions>
          {isSaved && <Button label={t('importMore')} onPress={onMore} />}
          {isSaved ? (
            <Button kind="next" label={t('openList')} onPress={() => navigate(lists[kind])} />
          ) : (
            <Button kind="next" label={t('savePasswords')} onPress={savePasswords} />
          )}
        </Actions>
      }
    >
      <Board label={fileName} value={t('imported')}>
        <OutcomeCounts counts={applied} />
      </Board>
      {passwordSheet && (
        <Banner
          tone="warn"
          message={t('passwordsOnce')}
          detail={t('passwordsHint')}
          action={isSaved && <Button kind="text" label={t('savePasswords')} onPress={savePasswords} />}
        />
      )}
    </Screen>
  );
}
