import { renameSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { DAY_MS } from '@dms/domain/core';
import type { Network } from '../../apps/server/test/support/network';
import { test } from '.';

const preload = fileURLToPath(new URL('shifted-clock.cjs', import.meta.url));
const shiftFile = () => test.info().outputPath('clock-shift');

/** By renaming, so that the server never reads half a number. */
export function shiftClock(days: number) {
  writeFileSync(`${shiftFile()}.new`, String(days * DAY_MS));
  renameSync(`${shiftFile()}.new`, shiftFile());
}

/** A test whose server's clock `shiftClock` moves. */
export const testWithClock = test.extend({
  settings: async ({ settings }, provide) => {
    shiftClock(0);
    await provide({ ...settings, NODE_OPTIONS: `--require ${JSON.stringify(preload)}`, CLOCK_SHIFT_FILE: shiftFile() });
  },
});

/** Delivers, today, an order that the retailer placed a week ago. */
export async function deliverLastWeeksOrder({ retailer, distributor }: Network, goods: Record<string, number>) {
  shiftClock(-7);
  const order = await retailer.place(goods);
  shiftClock(0);
  await distributor.approve(order);
  await retailer.receive(await distributor.dispatch(order, goods), goods);
}
