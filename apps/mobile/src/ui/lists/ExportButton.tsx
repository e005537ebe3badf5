import { listExportRoute, sheetFormats } from '@dms/domain/core';
import { mdiTrayArrowDown } from '@mdi/js';
import { useState } from 'react';
import { requestWith, useDownload } from '../../platform';
import { Button, IconButton } from '../Button';
import { OptionsDialog } from '../dialogs/OptionsDialog';
import { useKitText } from '../strings';
import { useIsWide } from '../theme';

export function ExportButton({ name, request }: { name: string; request?: object }) {
  const t = useKitText();
  const [open, setOpen] = useState(false);
  const { run, pending } = useDownload(listExportRoute);
  const button = { icon: mdiTrayArrowDown, label: t('export'), onPress: () => setOpen(true) };
  return (
    <>
      {useIsWide() ? (
        <Button kind="text" loading={pending} needsNetwork {...button} />
      ) : (
        <IconButton disabled={pending} {...button} />
      )}
      {open && (
        <OptionsDialog
          title={t('export')}
          options={sheetFormats.map((value) => ({ value, label: t(value) }))}
          onPick={(format) => void run(requestWith<typeof listExportRoute>({ name }, { ...request, format }))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
