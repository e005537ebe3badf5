import { sessionRoutes } from '@dms/domain/accounts';
import type { Language } from '@dms/domain/core';
import type { Browser, Page, Request } from '@playwright/test';
import type { Client } from '../../apps/server/src/client';

export const viewports = { phone: { width: 360, height: 740 }, desk: { width: 1440, height: 900 } };

export interface WindowOptions {
  on?: keyof typeof viewports;
  dark?: boolean;
  language?: Language;
  /** Sets the browser's font size to 200%. */
  largeText?: boolean;
}

export async function storedSession(user: Client) {
  const me = await user.call(sessionRoutes.me, {});
  return { token: user.token, 'device/user': JSON.stringify(me), 'device/draftsOwner': me.id };
}

/** A blank window with a storage of its own, signed in as the user, or signed out for `null`. */
export async function newWindow(browser: Browser, url: string, user: Client | null, options: WindowOptions = {}) {
  const { on = 'phone', dark, language = 'en', largeText } = options;
  const stored = { ...(user && (await storedSession(user))), 'device/language': language };
  const localStorage = Object.entries(stored).map(([name, value]) => ({ name, value }));
  const context = await browser.newContext({
    baseURL: url,
    viewport: viewports[on],
    locale: 'en-IN',
    colorScheme: dark ? 'dark' : 'light',
    storageState: { cookies: [], origins: [{ origin: url, localStorage }] },
  });
  const page = await context.newPage();
  if (largeText) await (await context.newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  return page;
}

export function onCrash(page: Page, report: (fault: string) => void) {
  page.on('pageerror', (error) => report(error.stack ?? error.message));
  // React reports a screen that crashed here, since the app catches it.
  page.on('console', (message) => {
    if (/(Type|Reference|Range)Error|Content Security Policy/.test(message.text())) report(message.text());
  });
}

/** The bytes, as sent, of what the page fetches from such addresses during `work`. */
export async function bytesFetched(page: Page, address: RegExp, work: () => Promise<unknown>) {
  const sizes: Promise<{ responseBodySize: number }>[] = [];
  const count = (request: Request) => address.test(request.url()) && sizes.push(request.sizes());
  page.on('requestfinished', count);
  await work();
  page.off('requestfinished', count);
  return (await Promise.all(sizes)).reduce((sum, { responseBodySize }) => sum + responseBodySize, 0);
}
