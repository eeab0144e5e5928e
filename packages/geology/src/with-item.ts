/** The list with this item in place of the one that has its id, or else at the end. */
export function withItem<Item extends { readonly id: string }>(
  list: readonly Item[],
  item: Item,
): Item[] {
  const isListed = list.some(({ id }) => id === item.id);
  return isListed ? list.map((other) => (other.id === item.id ? item : other)) : [...list, item];
}
