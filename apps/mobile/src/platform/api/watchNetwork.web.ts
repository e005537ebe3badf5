import { onlineManager } from '@tanstack/react-query';

/** TanStack Query follows the browser's own events, but assumes that it starts online. */
export function watchNetwork(): () => void {
  onlineManager.setOnline(navigator.onLine);
  return onlineManager.subscribe(() => undefined);
}
