import { expect, it } from 'vitest';
import { simulate } from '../../../bench/simulator/simulate';
import { emptyStorage } from './support/storage';

it('agrees with a plain model over random trade', async () => {
  const { done, refused, repeated } = await simulate(await emptyStorage(), 2027, 1_500);
  expect(Math.min(done, refused, repeated)).toBeGreaterThan(20);
});
