import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Screen } from '@/components/common/Screen';
import { PaperSizeControl } from '@/components/reports/PaperSizeControl';
import { StudentPointsSummary } from '@/components/students/StudentPointsSummary';
import { describeClassAndGroup } from '@/domain/reportContent';
import type { StatsRange } from '@/domain/statsRange';
import { countCharacters } from '@/domain/text';
import type { Classroom, Student } from '@/domain/types';
import { spacing } from '@/theme/spacing';

import { QueryStatus } from './QueryStatus';
import { RangeControl } from './RangeControl';
import { ReportActions } from './ReportActions';
import { ReportFigures } from './ReportFigures';
import { useReportContent } from './useReportContent';

const MAX_HEADLINE_LENGTH = 12;

interface StudentReportViewProps {
  header: ReactNode;
  classroom: Classroom;
  student: Student;
  range: StatsRange;
  onRangeChange: (range: StatsRange) => void;
}

export function StudentReportView(props: StudentReportViewProps): ReactNode {
  const { header, classroom, student, range, onRangeChange } = props;
  const { query, content } = useReportContent(classroom, student, range);

  return (
    <Screen header={header} footer={content && <ReportActions content={content} />}>
      <View style={styles.summary}>
        <View style={styles.identity}>
          <Avatar avatarId={student.avatarId} size={72} />
          <View style={styles.names}>
            <AppText
              role="heading"
              aria-level={2}
              aria-live="polite"
              variant={countCharacters(student.nickname) > MAX_HEADLINE_LENGTH ? 'title' : 'headline'}
            >
              {student.nickname}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {describeClassAndGroup(classroom, student)}
            </AppText>
          </View>
        </View>
        <StudentPointsSummary student={student} />
      </View>
      <RangeControl range={range} onChange={onRangeChange} />
      <QueryStatus query={query} skeletonHeights={[250, 200]} />
      {content && (
        <>
          <ReportFigures content={content} />
          <PaperSizeControl />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The points move to their own line when the name needs the width.
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  identity: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.compact, maxWidth: '100%' },
  names: { flexShrink: 1 },
});
