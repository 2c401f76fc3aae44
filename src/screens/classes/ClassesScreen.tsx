import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Grid } from '@/components/common/Grid';
import { IconButton } from '@/components/common/IconButton';
import { LimitDialog } from '@/components/common/LimitDialog';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { Screen } from '@/components/common/Screen';
import { TabHeader } from '@/components/common/TabHeader';
import { TrialBanner } from '@/components/subscription/TrialBanner';
import { useDesignTokens } from '@/context/AppearanceContext';
import { getClassroomCapacityError } from '@/domain/capacity';
import { useClassrooms } from '@/hooks/useClassrooms';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useDeletedClassrooms } from '@/hooks/useDeletedClassrooms';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useProgressiveList } from '@/hooks/useProgressiveList';
import type { AccentName } from '@/theme/accents';
import { spacing } from '@/theme/spacing';

import { ClassroomCard } from './ClassroomCard';

const MIN_CARD_WIDTH = 340;
const INITIAL_ROW_COUNT = 5;
const CARD_ACCENTS: AccentName[] = ['green', 'blue', 'orange', 'purple', 'teal', 'pink'];

export function ClassesScreen(): ReactNode {
  const navigation = useNavigation();
  // This screen stays mounted behind the board, where an award must not wait for it.
  const classrooms = useDeferredValue(useClassrooms());
  const hasDeletedClassrooms = useDeletedClassrooms().length > 0;
  const isWideLayout = useIsWideLayout();
  const { textScale } = useDesignTokens();
  const contentWidth = useContentWidth('wide');
  const columnCount = Math.max(1, Math.floor(contentWidth / (MIN_CARD_WIDTH * textScale)));
  const renderedClassrooms = useProgressiveList(classrooms, INITIAL_ROW_COUNT * columnCount);
  const [capacityError, setCapacityError] = useState<string>();

  const openNewClass = (): void => {
    const error = getClassroomCapacityError(classrooms);
    if (error) setCapacityError(error);
    else navigation.navigate('NewClass');
  };

  const links = (
    <>
      <Button variant="link" label="I have an invitation code" onPress={() => navigation.navigate('Invitation')} />
      {hasDeletedClassrooms && (
        <Button variant="link" label="Restore a deleted class" onPress={() => navigation.navigate('DeletedClasses')} />
      )}
    </>
  );
  const addButton = <IconButton icon="add" label="New class" color="onPrimary" fill="primary" onPress={openNewClass} />;

  return (
    <Screen width="wide" header={<TabHeader title="Classes" action={addButton} />}>
      <OfflineBanner />
      {/* The wide layout has the trial in its sidebar. */}
      {!isWideLayout && <TrialBanner />}
      {classrooms.length === 0 ? (
        <EmptyState
          illustration="emptyClasses"
          title="Create your first class"
          message="Name it, choose what to celebrate and start giving points today."
        >
          <Button
            icon="add"
            label="Create a class"
            onPress={openNewClass}
            style={{ width: Math.min(contentWidth, MIN_CARD_WIDTH) }}
          />
          {links}
        </EmptyState>
      ) : (
        <>
          <Grid columnCount={columnCount} gap={spacing.md}>
            {renderedClassrooms.map((classroom, index) => (
              <ClassroomCard
                key={classroom.id}
                classroom={classroom}
                accent={CARD_ACCENTS[index % CARD_ACCENTS.length] ?? 'green'}
                width={contentWidth / columnCount}
              />
            ))}
          </Grid>
          {links}
        </>
      )}
      {capacityError && <LimitDialog message={capacityError} onClose={() => setCapacityError(undefined)} />}
    </Screen>
  );
}
