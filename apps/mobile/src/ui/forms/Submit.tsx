import { mdiCloudOffOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useCommonText, useOnline } from '../../platform';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Dialog } from '../dialogs/Dialog';
import { Stack } from '../layout';
import { Actions } from '../Screen';
import { useKitText } from '../strings';
import type { FormStatus } from './useSchemaForm';

/** Says why a button that needs the network is disabled. Shows nothing while online. */
export function OfflineNotice() {
  const t = useKitText();
  const common = useCommonText();
  return useOnline() ? null : (
    <Banner tone="warn" icon={mdiCloudOffOutline} message={common('offline')} detail={t('offlineForm')} />
  );
}

interface Props {
  form: FormStatus;
  label: string;
  disabled?: boolean;
  children?: ReactNode;
}

/** A form's yellow button under whatever stops it. Its children are further buttons. */
export function Submit({ form, label, disabled, children }: Props) {
  const online = useOnline();
  return (
    <Stack gap="sm">
      {online && form.problem ? <Banner tone="bad" message={form.problem} /> : <OfflineNotice />}
      <Actions>
        {children}
        <Button
          kind="next"
          label={label}
          loading={form.pending}
          disabled={disabled}
          needsNetwork
          onPress={form.submit}
        />
      </Actions>
    </Stack>
  );
}

export function FormDialog({ title, onClose, children, ...submit }: Props & { title: string; onClose(): void }) {
  return (
    <Dialog title={title} onClose={() => void submit.form.leave(onClose)} footer={<Submit {...submit} />}>
      {children}
    </Dialog>
  );
}
