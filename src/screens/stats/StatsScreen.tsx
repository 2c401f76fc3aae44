import { useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ListGroup } from '@/components/common/ListGroup';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ExportRow } from '@/components/reports/ExportRow';
import { NOT_YET_AWARDED_FILTER_ID } from '@/domain/boardFilter';
import { parseStatsRange } from '@/domain/statsRange';
import { hasActiveStudents } from '@/domain/students';
import { useBoardPreferences } from '@/hooks/useBoardPreferences';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useStats } from '@/hooks/useStats';
import type { ClassroomScreenProps } from '@/navigation/routes';

import { NotYetTodayCard } from './NotYetTodayCard';
import { PrintAllReportsRow } from './PrintAllReportsRow';
import { QueryStatus } from './QueryStatus';
import { RangeControl } from './RangeControl';
import { StatsFigures, type StatsDimension } from './StatsFigures';

export function StatsScreen({ classroom, route, navigation }: ClassroomScreenProps<'Stats'>): ReactNode {
  const range = parseStatsRange(route.params.range);
  const [dimension, setDimension] = useState<StatsDimension>('day');
  const query = useStats(classroom, range);
  const classId = classroom.id;
  const { isProjecting } = useBoardPreferences(classId);
  const isProjected = useIsWideLayout() && isProjecting;
  const header = <ScreenHeader title="Stats" subtitle={classroom.name} />;

  if (!hasActiveStudents(classroom)) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="emptyStats"
          title="Nothing to count yet"
          message="Add your students and give some points. You’ll see what you notice most, and when."
        >
          <Button icon="add" label="Add students" onPress={() => navigation.navigate('AddStudents', { classId })} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen width="wide" header={header}>
      <RangeControl range={range} onChange={(nextRange) => navigation.setParams({ range: nextRange })} />
      <QueryStatus query={query} skeletonHeights={[122, 36, 336]} />
      {query.result && (
        <StatsFigures
          classroom={classroom}
          range={range}
          result={query.result}
          dimension={dimension}
          onDimensionChange={setDimension}
          onStudentSelect={(studentId) => navigation.navigate('StudentReport', { classId, studentId, range })}
        />
      )}
      {!isProjected && (
        <NotYetTodayCard
          classroom={classroom}
          onPress={() => navigation.popTo('Board', { classId, filter: NOT_YET_AWARDED_FILTER_ID })}
        />
      )}
      <ListGroup>
        <PrintAllReportsRow classroom={classroom} range={range} />
        <ExportRow classroom={classroom} />
      </ListGroup>
    </Screen>
  );
}
