import { orgRoutes, type Org } from '@dms/domain/accounts';
import { useCommonText } from '../../../platform';
import { FormDialog, RecordField, Text, useCommandForm } from '../../../ui';
import { CreditFields, DetailFields, detailsOf, partnerOption } from './fields';
import { useText } from './strings';

interface Props {
  org: Org;
  onClose(): void;
}

export function DetailsDialog({ org, onClose }: Props) {
  const t = useText();
  const common = useCommonText();
  const form = useCommandForm(orgRoutes.update, {
    defaults: { id: org.id, ...detailsOf(org) },
    success: common('saved'),
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={t('editDetails')} label={common('save')} onClose={onClose}>
      <DetailFields form={form} withTerritory={org.type !== 'company'} />
    </FormDialog>
  );
}

export function CreditTermsDialog({ org: { id, creditLimit, creditDays }, onClose }: Props) {
  const t = useText();
  const common = useCommonText();
  const form = useCommandForm(orgRoutes.setCreditTerms, {
    defaults: { id, creditLimit, creditDays },
    success: common('saved'),
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={t('creditTerms')} label={common('save')} onClose={onClose}>
      <CreditFields form={form} />
    </FormDialog>
  );
}

export function MoveDialog({ org: { id, type, sellerName, creditLimit, creditDays }, onClose }: Props) {
  const t = useText();
  const form = useCommandForm(orgRoutes.move, {
    defaults: { id, creditLimit, creditDays },
    success: (moved) => t('moved', { name: moved.sellerName ?? '' }),
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={t('move')} label={t('moveAction')} onClose={onClose}>
      <Text>{t('moveHint', { name: sellerName ?? '' })}</Text>
      <RecordField
        form={form}
        name="parentOrgId"
        label={t('newSeller')}
        route={orgRoutes.list}
        request={{ type: type === 'retailer' ? 'distributor' : 'superStockist' }}
        optionOf={partnerOption}
      />
      <CreditFields form={form} />
    </FormDialog>
  );
}
