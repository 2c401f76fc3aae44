import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { SHEET_MAX_WIDTH } from '@/components/common/Sheet';
import { useDesignTokens } from '@/context/AppearanceContext';
import type { Student } from '@/domain/types';
import { spacing } from '@/theme/spacing';

import { StudentTile, type StudentTileProps } from './StudentTile';
import { TileGrid } from './TileGrid';
import { getTileLayout } from './tileLayout';

interface StudentChecklistProps {
  students: Student[];
  selectedIds: string[];
  getTileProps?: (student: Student) => Partial<StudentTileProps>;
  onChange: (selectedIds: string[]) => void;
}

/** Tiles for choosing several students in a `Sheet`. */
export function StudentChecklist({ students, selectedIds, getTileProps, onChange }: StudentChecklistProps): ReactNode {
  const { textScale } = useDesignTokens();
  const availableWidth = Math.min(useWindowDimensions().width, SHEET_MAX_WIDTH) - 2 * spacing.md;
  const layout = getTileLayout(availableWidth, 'regular', textScale);

  return (
    <TileGrid role="group" aria-label="Students">
      {students.map((student) => (
        <StudentTile
          key={student.id}
          {...getTileProps?.(student)}
          student={student}
          layout={layout}
          selected={selectedIds.includes(student.id)}
          onPress={() => onChange(xor(selectedIds, [student.id]))}
        />
      ))}
    </TileGrid>
  );
}
