import { parseBoardOptions, type BoardOptions } from '@/domain/boardLayout';
import type { TotalsMode } from '@/domain/present/totals';
import { useStoredValue } from '@/hooks/useStoredValue';
import type { ScreenProps } from '@/navigation/routes';

export interface PresentOptions extends BoardOptions {
  totalsMode: TotalsMode;
  setBoardOptions: (options: Partial<BoardOptions>) => void;
  setTotalsMode: (totalsMode: TotalsMode) => void;
}

/**
 * The layout is part of the address, so a ranking is always chosen anew. The totals mode stays on the device, so
 * hidden totals stay hidden. A ranking is by earned points: it shows them, and hiding them ends it.
 */
export function usePresentOptions({ route, navigation }: ScreenProps<'Present'>): PresentOptions {
  const { layout, sort } = parseBoardOptions(route.params);
  const [storedTotalsMode, storeTotalsMode] = useStoredValue<TotalsMode>('present.totalsMode.v1', 'earned');
  const isRanked = layout === 'leaderboard' || sort === 'points';

  return {
    layout,
    sort,
    totalsMode: isRanked ? 'earned' : storedTotalsMode,
    setBoardOptions: (options) => navigation.setParams(options),
    setTotalsMode: (totalsMode) => {
      storeTotalsMode(totalsMode);
      if (isRanked && totalsMode !== 'earned') {
        navigation.setParams({ layout: layout === 'leaderboard' ? 'grid' : layout, sort: 'name' });
      }
    },
  };
}
