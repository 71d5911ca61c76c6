import type { Hoop } from '@tambour/hoops';

interface HoopGroup {
  brand: string;
  hoops: readonly Hoop[];
}

/** One group per brand, in order of first appearance. */
export function groupHoopsByBrand(hoops: readonly Hoop[]): HoopGroup[] {
  const brands = [...new Set(hoops.map((hoop) => hoop.brand))];
  return brands.map((brand) => ({
    brand,
    hoops: hoops.filter((hoop) => hoop.brand === brand),
  }));
}
