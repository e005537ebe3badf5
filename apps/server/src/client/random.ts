/** Seeded chance, so that a demo, benchmark or simulation comes out the same each time. Park and Miller's generator. */
export function seededRandom(seed: number) {
  const MODULUS = 2_147_483_647;
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;
  const fraction = () => (state = (state * 48_271) % MODULUS) / MODULUS;
  const below = (bound: number) => Math.floor(fraction() * bound);
  // Small seeds begin with small numbers.
  for (let skipped = 0; skipped < 3; skipped++) fraction();
  return {
    fraction,
    below,
    between: (least: number, most: number) => least + below(most - least + 1),
    chance: (probability: number) => fraction() < probability,
    pick: <Item>(items: readonly Item[]) => items[below(items.length)] as Item,
  };
}

export type Random = ReturnType<typeof seededRandom>;
