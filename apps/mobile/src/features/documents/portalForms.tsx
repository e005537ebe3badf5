import { portalRoutes, transportModes, type PortalState } from '@dms/domain/accounting';
import { useCommonText } from '../../platform';
import { ChoiceField, CountField, DateField, FormDialog, labelled, TextField, useCommandForm } from '../../ui';
import { useText } from './strings';

interface Props {
  document: PortalState;
  onClose(): void;
}

const pasted = { autoCapitalize: 'none', autoCorrect: false, multiline: true } as const;
const capitals = { autoCapitalize: 'characters', autoCorrect: false } as const;

export function IrnDialog({ document: { id, irn }, onClose }: Props) {
  const t = useText();
  const common = useCommonText();
  const form = useCommandForm(portalRoutes.saveIrn, {
    defaults: { id, ...irn },
    success: t('irnSaved'),
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={t(irn ? 'correctIrn' : 'enterIrn')} label={common('save')} onClose={onClose}>
      <TextField form={form} name="irn" label={t('irn')} {...pasted} />
      <TextField form={form} name="signedQr" label={t('signedQr')} hint={t('signedQrHint')} {...pasted} />
      <TextField form={form} name="ackNo" label={t('ackNo')} optional inputMode="numeric" />
      <DateField form={form} name="ackDate" label={t('ackDate')} optional />
    </FormDialog>
  );
}

export function TransportDialog({ document: { id, transport }, onClose }: Props) {
  const t = useText();
  const common = useCommonText();
  const form = useCommandForm(portalRoutes.saveTransport, {
    defaults: { id, mode: 'road', ...transport },
    success: common('saved'),
    onDone: onClose,
  });
  const byRoad = form.watch('mode') === 'road';
  const modes = labelled(transportModes, t);
  return (
    <FormDialog form={form} title={t('transport')} label={common('save')} onClose={onClose}>
      <ChoiceField form={form} name="mode" label={t('mode')} options={modes} />
      <CountField form={form} name="distanceKm" label={t('distanceKm')} />
      {byRoad && <TextField form={form} name="vehicleNo" label={t('vehicleNo')} {...capitals} />}
      <TextField form={form} name="transporterName" label={t('transporterName')} optional />
      <TextField form={form} name="transporterId" label={t('transporterId')} optional {...capitals} />
      <TextField form={form} name="documentNo" label={t('documentNo')} optional={byRoad} {...capitals} />
      <DateField form={form} name="documentDate" label={t('documentDate')} optional={byRoad} />
      <TextField
        form={form}
        name="eWayBillNo"
        label={t('eWayBillNo')}
        hint={t('eWayBillNoHint')}
        optional
        inputMode="numeric"
      />
    </FormDialog>
  );
}
