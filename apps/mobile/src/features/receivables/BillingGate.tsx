import { billingRoutes } from '@dms/domain/receivables';
import { navigate, useMe, useRead } from '../../platform';
import { Banner, Button } from '../../ui';
import { useText } from './strings';

/** Asks a seller for the GSTIN or address that its bills would lack. For any screen that issues them. */
export function BillingGate() {
  const t = useText();
  const { staff } = useMe();
  const settings = useRead(billingRoutes.get, {}).data;
  if (!settings || (settings.gstin && settings.address)) return null;
  const lacks = settings.gstin ? 'lacksAddress' : settings.address ? 'lacksGstin' : 'lacksBoth';
  return (
    <Banner
      tone="warn"
      message={t(lacks)}
      detail={t(staff ? 'askOwner' : 'lacksHint')}
      action={!staff && <Button kind="text" label={t('addNow')} onPress={() => navigate('BillingSettings')} />}
    />
  );
}
