import { getDefaultUnits, type Units } from '@seamlight/core';
import { useState } from 'react';
import { useDevices, useSettings } from '~/store/context';

export const SPEED_UNIT_NAMES: Record<Units, string> = { metric: 'km/h', imperial: 'mph' };

/** The user's choice or, until they make one, the locale's. */
export function useUnits(): Units {
  const [regionCode] = useState(useDevices().system.getRegionCode);
  return useSettings((state) => state.units) ?? getDefaultUnits(regionCode);
}
