import type { Hoop } from '@tambour/hoops';
import { useMemo } from 'react';

import { useHoopStore, useSettingsStore } from '../../contexts/StoreContext';

/** My hoops and the default hoop, the smallest first. */
export function useUserHoops(): Hoop[] {
  const defaultHoopId = useSettingsStore((state) => state.settings.defaultHoopId);
  const hoops = useHoopStore((state) => state.hoops);
  const ownedHoops = useHoopStore((state) => state.ownedHoops);
  return useMemo(() => {
    const userHoopIds = [defaultHoopId, ...ownedHoops.map(({ id }) => id)];
    return hoops
      .filter(({ id }) => userHoopIds.includes(id))
      .sort((left, right) => left.widthMm * left.heightMm - right.widthMm * right.heightMm);
  }, [defaultHoopId, hoops, ownedHoops]);
}
