import type { DeskResult } from '@dms/domain/desk';
import { useStored } from '../../platform';

/** Kept on the device, so that a jammed printer or a closed window does not lose the van's papers. */
export const useLastRun = () =>
  useStored<{ at: string; upTo: 'approve' | 'dispatch'; results: DeskResult[] } | null>('lastDeskRun', null);
