import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { confirm } from '../dialogs/questions';
import { useKitText } from '../strings';

export function confirmDiscard() {
  const t = useKitText.now;
  return confirm({ title: t('discardTitle'), action: t('discard'), cancel: t('keepEditing'), danger: true });
}

/** Asks before a screen with unsaved work is left. `saved` covers the moment between a save and the next render. */
export function useLeaveGuard(unsaved: boolean, saved?: () => boolean) {
  const navigation = useContext(NavigationContext);
  const mayLeave = useEffectEvent(() => saved?.() ?? false);

  useEffect(() => {
    if (!unsaved || !navigation) return;
    // The swipe on iOS removes a screen before it can be asked.
    navigation.setOptions({ gestureEnabled: false });
    const stop = navigation.addListener('beforeRemove', (event) => {
      if (mayLeave()) return;
      event.preventDefault();
      void confirmDiscard().then((agreed) => agreed && navigation.dispatch(event.data.action));
    });
    return () => {
      stop();
      navigation.setOptions({ gestureEnabled: true });
    };
  }, [unsaved, navigation]);

  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return;
    const warn = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [unsaved]);
}
