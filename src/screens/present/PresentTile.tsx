import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Confetti } from '@/components/effects/Confetti';
import { KeyframeView } from '@/components/effects/KeyframeView';
import { useDesignTokens } from '@/context/AppearanceContext';
import { formatCount } from '@/domain/formatCount';
import type { Rectangle } from '@/domain/geometry';
import type { Celebration } from '@/domain/present/celebrations';
import type { TileShape } from '@/domain/present/tileLayout';
import { getPresentedTotal, type TotalsMode } from '@/domain/present/totals';
import type { Student } from '@/domain/types';
import { shadows } from '@/theme/shadows';

import { CardContent, RowContent } from './TileContent';

/** Above this many students, tiles that grew or had their own confetti would cover each other. */
export const MAX_EMPHASISED_TILE_COUNT = 3;
const CELEBRATED_SCALES = { card: 1.14, row: 1.04 };
export const CONFETTI_DURATION_MS = 1600;

interface PresentTileProps {
  student: Student;
  rank?: number;
  shape: TileShape;
  frame: Rectangle;
  totalsMode: TotalsMode;
  celebration: Celebration | null;
}

/** Not a control: Present faces the class, so touching it changes nothing. */
export function PresentTile({ student, rank, shape, frame, totalsMode, celebration }: PresentTileProps): ReactNode {
  const { colors, borderWidth, reducedMotion } = useDesignTokens();
  const total = getPresentedTotal(student, totalsMode);
  const isCelebrated = celebration !== null && celebration.students.some(({ id }) => id === student.id);
  const isEmphasised = isCelebrated && celebration.students.length <= MAX_EMPHASISED_TILE_COUNT;
  const { width, height } = frame;
  const Content = shape === 'card' ? CardContent : RowContent;
  const labelParts = [rank && `Rank ${rank}`, student.nickname, total !== null && formatCount(total, 'point')];

  return (
    <KeyframeView
      accessible
      role="img"
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={[
        styles.tile,
        frame,
        {
          borderRadius: height * (shape === 'card' ? 0.12 : 0.3),
          backgroundColor: isCelebrated ? colors.inverseSurface : colors.surface,
          outlineColor: isCelebrated ? colors.points : colors.border,
          outlineWidth: isCelebrated ? Math.max(2, height * 0.025) : borderWidth,
          transform: [{ scale: isEmphasised && !reducedMotion ? CELEBRATED_SCALES[shape] : 1 }],
          transitionProperty: 'transform',
          transitionDuration: 200,
        },
        isEmphasised && styles.emphasised,
      ]}
    >
      <Content student={student} total={total} rank={rank} isCelebrated={isCelebrated} width={width} height={height} />
      {isEmphasised && (
        <Confetti key={celebration.batchId} radius={(width + height) * 0.55} durationMs={CONFETTI_DURATION_MS} />
      )}
    </KeyframeView>
  );
}

const styles = StyleSheet.create({
  // An outline takes no space, so a highlight does not move the content.
  tile: { position: 'absolute', outlineStyle: 'solid' },
  emphasised: { zIndex: 1, boxShadow: shadows.awardedTile },
});
