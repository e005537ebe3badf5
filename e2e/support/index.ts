import { fileURLToPath } from 'node:url';
import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import type { Actor } from '../../apps/server/test/support/actor';
import { Network } from '../../apps/server/test/support/network';
import { startRealServer, type RealServer } from './server';
import { newWindow, onCrash, type WindowOptions } from './window';

export { PASSWORD, rupees } from '../../apps/server/test/support/network';
export { expect };

const root = fileURLToPath(new URL('../..', import.meta.url));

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
    await provide(async (actor, path = '/', options) => {
      const page = await newWindow(browser, server.url, actor, options);
      contexts.push(page.context());
      onCrash(page, (fault) => faults.push(fault));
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
