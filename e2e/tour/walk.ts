import { fileURLToPath } from 'node:url';
import type { Browser, Page } from '@playwright/test';
import type { Client } from '../../apps/server/src/client';
import { newWindow, onCrash, type WindowOptions } from '../support/window';
import { stopsOf } from './addresses';

export const looks = {
  phone: { on: 'phone' },
  'phone-dark': { on: 'phone', dark: true },
  'phone-hindi': { on: 'phone', language: 'hi' },
  'phone-large': { on: 'phone', largeText: true },
  desk: { on: 'desk' },
  'desk-dark': { on: 'desk', dark: true },
} satisfies Record<string, WindowOptions>;
export type Look = keyof typeof looks;

/** A client without a token starts signed out. */
export async function startAt(browser: Browser, user: Client, look: Look, address: string) {
  const page = await newWindow(browser, user.url, user.token ? user : null, looks[look]);
  await page.addInitScript({ path: fileURLToPath(new URL('in-page.js', import.meta.url)) });
  await page.goto(address);
  await page.evaluate('tour.settle()');
  return page;
}

/**
 * Opens each of the user's screens in turn. Gives what went wrong, by screen: crashes, refused requests, faults of
 * layout, and whatever `atEach` finds.
 */
export async function walk(
  browser: Browser,
  user: Client,
  look: Look,
  atEach: (page: Page, screen: string) => Promise<string[] | void>,
) {
  const page = await startAt(browser, user, look, '/');
  const faults = new Set<string>();
  let current = '';
  const report = (fault: string) => faults.add(`${current}: ${fault}`);
  onCrash(page, report);
  page.on('response', (response) => response.status() >= 400 && report(`${response.status()} ${response.url()}`));
  for (const { name, address } of await stopsOf(user)) {
    if (!address) continue;
    current = name;
    await page.evaluate(`tour.go(${JSON.stringify(address)}), tour.settle()`);
    if (!page.url().includes(address)) report(`led to ${page.url()}`);
    (await page.evaluate<string[]>('tour.layoutFaults()')).forEach(report);
    (await atEach(page, name))?.forEach(report);
  }
  await page.context().close();
  return [...faults];
}
