import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { buildOverallRanking, type RankingEntry } from '@/domain/overallRanking';
import { useClassrooms } from '@/hooks/useClassrooms';

/** The tab stays mounted behind a class board, so it follows changes only while focused: no award pays for it. */
export function useOverallRanking(): RankingEntry[] {
  const classrooms = useClassrooms();
  const isFocused = useIsFocused();
  const [rankedClassrooms, setRankedClassrooms] = useState(classrooms);
  if (isFocused && rankedClassrooms !== classrooms) setRankedClassrooms(classrooms);

  return buildOverallRanking(rankedClassrooms);
}
