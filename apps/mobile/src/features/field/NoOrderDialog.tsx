import { noOrderReasons, noOrderVisit, visitOutcomeNames } from '@dms/domain/field';
import { toast, useCommonText, useFormat } from '../../platform';
import { Actions, Button, ChoiceField, Dialog, TextField, useSchemaForm } from '../../ui';
import { keepVisit, sendVisit } from './outbox';
import { useText } from './strings';

interface Props {
  shop: { id: string; name: string };
  onClose(): void;
  onDone(): void;
}

/** Needs no signal: a visit that cannot be sent now waits among the drafts. */
export function NoOrderDialog({ shop, onClose, onDone }: Props) {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const form = useSchemaForm(noOrderVisit, {
    defaults: { shopOrgId: shop.id },
    async send(visit) {
      sendVisit(keepVisit(shop.name, visit)).then(
        () => toast.success(t('visitRecorded')),
        () => toast.info(t('visitKept')),
      );
    },
    onDone,
  });
  return (
    <Dialog
      title={t('whyNoOrder')}
      onClose={() => void form.leave(onClose)}
      footer={
        <Actions>
          <Button kind="next" label={t('endVisit')} onPress={form.submit} />
        </Actions>
      }
    >
      <ChoiceField
        form={form}
        name="reason"
        label={common('reason')}
        options={f.options(noOrderReasons, visitOutcomeNames)}
      />
      <TextField form={form} name="note" label={t('note')} optional={form.watch('reason') !== 'other'} multiline />
    </Dialog>
  );
}
