/** One group per brand, in order of first appearance. */
export function groupByBrand<Item extends { brand: string }>(
  items: readonly Item[],
): { brand: string; items: Item[] }[] {
  const brands = [...new Set(items.map((item) => item.brand))];
  return brands.map((brand) => ({ brand, items: items.filter((item) => item.brand === brand) }));
}
