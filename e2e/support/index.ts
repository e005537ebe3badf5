import { fileURLToPath } from 'node:url';
import { AxeBuilder } from '@axe-core/playwright';
import { sessionRoutes } from '@dms/domain/accounts';
import type { Language } from '@dms/domain/core';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import type { Actor } from '../../apps/server/test/support/actor';
import { Network } from '../../apps/server/test/support/network';
import { startRealServer, type RealServer } from './server';

export { PASSWORD, rupees } from '../../apps/server/test/support/network';
export { expect };

const root = fileURLToPath(new URL('../..', import.meta.url));
const viewports = { phone: { width: 360, height: 740 }, desk: { width: 1440, height: 900 } };

interface WindowOptions {
  on?: keyof typeof viewports;
  dark?: boolean;
  language?: Language;
}

interface Fixtures {
  /** Overrides the server's environment: `test.use({ settings })`. */
  settings: Record<string, string>;
  server: RealServer;
  world: Network;
  /** A window of its own at `path`, signed in as the actor, or signed out for `null`. */
  open(actor: Actor | null, path?: string, options?: WindowOptions): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  settings: [{}, { option: true }],
  server: async ({ settings }, provide) => {
    const server = await startRealServer(root, settings);
    await provide(server);
    await server.finish();
  },
  world: async ({ server }, provide) => provide(await Network.on(server.url)),
  open: async ({ browser, server }, provide) => {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];
    await provide(async (actor, path = '/', { on = 'phone', dark, language = 'en' } = {}) => {
      const session = actor && {
        token: actor.token,
        'device/user': JSON.stringify(await actor.call(sessionRoutes.me, {})),
        'device/draftsOwner': actor.userId,
      };
      const localStorage = Object.entries({ ...session, 'device/language': language }).map(([name, value]) => ({
        name,
        value: String(value),
      }));
      const context = await browser.newContext({
        baseURL: server.url,
        viewport: viewports[on],
        colorScheme: dark ? 'dark' : 'light',
        storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
      // React reports a screen that crashed here, since the app catches it.
      page.on(
        'console',
        (message) =>
          /(Type|Reference|Range)Error|Content Security Policy/.test(message.text()) && faults.push(message.text()),
      );
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});

// Screens that are covered stay in the page, hidden, so these look only at what shows.
export const text = (page: Page, words: string | RegExp) => page.getByText(words).filter({ visible: true }).first();
export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).last();
export const input = (page: Page, label: string | RegExp) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
export const row = (page: Page, words: string | RegExp) =>
  page.getByTestId('row').filter({ hasText: words, visible: true }).first();

/** Picks an option of a select or of a record field. */
export async function choose(page: Page, label: string, option: string | RegExp) {
  await page.getByRole('button', { name: label }).first().click();
  await page.getByRole('dialog').last().getByText(option).first().click();
}

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
}
