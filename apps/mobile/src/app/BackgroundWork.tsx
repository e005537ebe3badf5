import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { features } from './features';
import { useScreenMap } from './screenMap';

const FIRST_SCREEN_MS = 300;
const LONGEST_WAIT_MS = 3_000;

/** A browser has one thread, which the first screen needs before anything else. */
function useHasDrawn() {
  const [hasDrawn, setDrawn] = useState(Platform.OS !== 'web');
  useEffect(() => {
    if (hasDrawn) return;
    const done = () => setDrawn(true);
    // Safari has no idle callback.
    const whenIdle = () =>
      'requestIdleCallback' in window ? requestIdleCallback(done, { timeout: LONGEST_WAIT_MS }) : done();
    const timer = setTimeout(whenIdle, FIRST_SCREEN_MS);
    return () => clearTimeout(timer);
  }, [hasDrawn]);
  return hasDrawn;
}

/** The features' own work. A browser also fetches the user's other screens, so that they open without a network. */
export function BackgroundWork() {
  const { screens } = useScreenMap();
  const hasDrawn = useHasDrawn();
  useEffect(() => {
    if (hasDrawn && Platform.OS === 'web') void Promise.allSettled(screens.map(({ Component }) => Component.preload()));
  }, [hasDrawn, screens]);
  return hasDrawn && features.map(({ Background }, index) => Background && <Background key={index} />);
}
