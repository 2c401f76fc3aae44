import { getLocales } from 'expo-localization';

import { getRegionPaperSize, type PaperSize } from '@/print/paper';

import { useStoredValue } from './useStoredValue';

/** The teacher's paper on this device. It starts as the usual one in the device's region. */
export function usePaperSize(): [PaperSize, (paperSize: PaperSize) => void] {
  return useStoredValue('paperSize.v1', getRegionPaperSize(getLocales()[0].regionCode));
}
