import { randomInt } from 'node:crypto';

const TIME_DIGITS = 9;
const COUNT_DIGITS = 9;
let lastMs = 0;
let prefix = '';
let count = 0;

/**
 * Ids sort by creation, so lists page by id and new rows land at the end of their index. They are half a UUID's length
 * because every line of every document repeats them. They are not secrets: each read is authorized.
 */
export function newId(): string {
  const ms = Date.now();
  if (ms > lastMs) {
    lastMs = ms;
    prefix = ms.toString(36).padStart(TIME_DIGITS, '0');
    count = randomInt(2 ** 46);
  }
  return prefix + (count++).toString(36).padStart(COUNT_DIGITS, '0');
}
