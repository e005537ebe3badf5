/** Shares an amount among places in their order, giving each at most its room. Places that get nothing are left out. */
export function spread<Place>(
  amount: number,
  places: Iterable<Place>,
  roomOf: (place: Place) => number,
): { place: Place; part: number }[] {
  const parts = [];
  let left = amount;
  for (const place of places) {
    const part = Math.min(left, roomOf(place));
    if (part <= 0) continue;
    parts.push({ place, part });
    left -= part;
  }
  return parts;
}
