import { defineStrings } from '../i18n/strings';
import { toast } from '../toast';
import { fileKinds, type Delivery, type FetchedFile } from './types';

const useText = defineStrings('sharing', { copied: ['Copied', 'कॉपी हो गया'] });

const KEEP_URL_MS = 10 * 60_000;

export async function deliverFile({ name, type, bytes }: FetchedFile, how: Delivery): Promise<void> {
  const url = URL.createObjectURL(new Blob([bytes], { type }));
  setTimeout(() => URL.revokeObjectURL(url), KEEP_URL_MS);
  // Only what cannot run as a page is shown, in the browser's own viewer, which prints. A blocked tab becomes a download.
  if (how !== 'save' && fileKinds.document.includes(type) && navigator.pdfViewerEnabled && window.open(url)) return;
  Object.assign(document.createElement('a'), { href: url, download: name }).click();
}

export async function shareText(text: string): Promise<void> {
  // Closing the share sheet rejects.
  if (typeof navigator.share === 'function') return navigator.share({ text }).catch(() => undefined);
  await navigator.clipboard.writeText(text);
  toast.success(useText.now('copied'));
}
