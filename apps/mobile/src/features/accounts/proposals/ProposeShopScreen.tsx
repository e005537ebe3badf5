import { DEFAULT_CREDIT_DAYS, proposalRoutes } from '@dms/domain/accounts';
import { replace, useMe } from '../../../platform';
import { Screen, Section, Submit, Text, useCommandForm } from '../../../ui';
import { CreditFields, DetailFields, detailsOf } from '../partners/fields';
import { useText } from './strings';

export default function ProposeShopScreen() {
  const t = useText();
  const { role, org } = useMe();
  const isSeller = role !== 'salesRep';
  const form = useCommandForm(proposalRoutes.create, {
    defaults: { ...detailsOf({ stateCode: org.stateCode }), creditDays: DEFAULT_CREDIT_DAYS },
    success: t('sent'),
    onDone: ({ id }) => replace('Proposal', { id }),
  });
  return (
    <Screen width="form" footer={<Submit form={form} label={t('send')} />}>
      <Text tone="muted">{t('intro')}</Text>
      <Section>
        <DetailFields form={form} withTerritory={isSeller} />
        {isSeller && <CreditFields form={form} />}
      </Section>
    </Screen>
  );
}
