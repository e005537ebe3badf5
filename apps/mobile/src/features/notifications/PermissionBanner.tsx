import { mdiBellOffOutline, mdiBellRingOutline } from '@mdi/js';
import { useEffect, useState } from 'react';
import { AppState, Linking, Platform } from 'react-native';
import { localNotices, type NoticePermission } from '../../platform';
import { Banner, Button } from '../../ui';
import { useText } from './strings';

export function usePermission() {
  const [permission, setPermission] = useState<NoticePermission>();
  useEffect(() => {
    const look = () => void localNotices.permission().then(setPermission);
    look();
    // The user may be coming back from the device's settings.
    const subscription = AppState.addEventListener('change', look);
    return () => subscription?.remove();
  }, []);
  return { permission, ask: () => localNotices.askPermission().then(setPermission) };
}

export function PermissionBanner({ permission, ask }: ReturnType<typeof usePermission>) {
  const t = useText();
  if (permission !== 'denied') {
    const turnOn = <Button kind="text" label={t('turnOn')} onPress={ask} />;
    return <Banner icon={mdiBellRingOutline} message={t('undetermined')} action={turnOn} />;
  }
  const settings = Platform.OS !== 'web' && (
    <Button kind="text" label={t('settings')} onPress={() => Linking.openSettings()} />
  );
  return (
    <Banner tone="warn" icon={mdiBellOffOutline} message={t('denied')} detail={t('deniedHint')} action={settings} />
  );
}
