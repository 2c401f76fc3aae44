import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Sheet, SHEET_MAX_WIDTH } from '@/components/common/Sheet';
import { StudentTile } from '@/components/students/StudentTile';
import { TileGrid } from '@/components/students/TileGrid';
import { getTileLayout } from '@/components/students/tileLayout';
import { useDesignTokens } from '@/context/AppearanceContext';
import { getActiveStudents } from '@/domain/students';
import type { Classroom } from '@/domain/types';
import { spacing } from '@/theme/spacing';

interface StudentPickerSheetProps extends PropsWithChildren {
  classroom: Classroom;
  title: string;
  subtitle?: string;
  excludedStudentId?: string;
  onPick: (studentId: string) => void;
  onClose: () => void;
}

/** `children` are dialogs that open over the sheet. */
export function StudentPickerSheet(props: StudentPickerSheetProps): ReactNode {
  const { classroom, excludedStudentId, onPick, children, ...sheetProps } = props;
  const { textScale } = useDesignTokens();
  const sheetWidth = Math.min(useWindowDimensions().width, SHEET_MAX_WIDTH);
  const layout = getTileLayout(sheetWidth - 2 * spacing.md, 'regular', textScale);
  const students = getActiveStudents(classroom).filter(({ id }) => id !== excludedStudentId);

  return (
    <Sheet {...sheetProps}>
      {students.length === 0 && <AppText color="textSecondary">There is no other student in this class.</AppText>}
      <TileGrid>
        {students.map((student) => (
          <StudentTile
            key={student.id}
            student={student}
            layout={layout}
            badge="none"
            onPress={() => onPick(student.id)}
          />
        ))}
      </TileGrid>
      {children}
    </Sheet>
  );
}
