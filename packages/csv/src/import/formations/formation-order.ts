import type { Formation } from "@outcrop/geology";

/**
 * Gives each formation in `orders` that place in the list, 1 being the youngest. The others keep
 * their order round them. Orders that cannot all be places, such as 10, 20, 30, tell only how
 * their own formations lie among themselves.
 */
export function reordered(
  formations: readonly Formation[],
  orders: ReadonlyMap<string, number>,
): Formation[] {
  const orderOf = ({ id }: Formation) => orders.get(id) ?? 0;
  const placed = formations
    .filter(({ id }) => orders.has(id))
    .sort((a, b) => orderOf(a) - orderOf(b));
  const others = formations.filter(({ id }) => !orders.has(id));
  const arePlaces =
    placed.length === 1 || placed.every((each) => orderOf(each) <= formations.length);
  const firstPlace = placed[0] && orderOf(placed[0]) === 0 ? 0 : 1;

  let placedCount = 0;
  return formations.map((current, sortOrder) => {
    const [nextPlaced, nextOther] = [placed[placedCount], others[sortOrder - placedCount]];
    const isDue =
      nextPlaced &&
      (arePlaces ? orderOf(nextPlaced) <= sortOrder + firstPlace : orders.has(current.id));
    const next = isDue ? nextPlaced : (nextOther ?? nextPlaced ?? current);
    if (next === nextPlaced) placedCount++;
    return { ...next, sortOrder };
  });
}
