import { mdiBarcodeScan } from '@mdi/js';
import { useRef, useState } from 'react';
import { BarcodeCamera, canScan } from '../../platform';
import { Banner } from '../Banner';
import { IconButton } from '../Button';
import { Dialog } from '../dialogs/Dialog';
import { useKitText } from '../strings';

/** Shows nothing in a browser, where a scanner types into the search field. */
export function ScanButton({ onScan }: { onScan(code: string): void }) {
  const t = useKitText();
  const [open, setOpen] = useState(false);
  // The camera reports a code on every frame until it closes.
  const waiting = useRef(false);
  if (!canScan) return null;

  function show(shown: boolean) {
    waiting.current = shown;
    setOpen(shown);
  }

  function scanned(code: string) {
    if (!waiting.current) return;
    show(false);
    onScan(code);
  }

  return (
    <>
      <IconButton icon={mdiBarcodeScan} label={t('scan')} onPress={() => show(true)} />
      {open && (
        <Dialog title={t('scan')} onClose={() => show(false)}>
          <BarcodeCamera onScan={scanned} denied={<Banner tone="warn" message={t('cameraDenied')} />} />
        </Dialog>
      )}
    </>
  );
}
