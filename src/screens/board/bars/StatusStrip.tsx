import { union } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { findStudentByPrefix } from '@/domain/nicknameSearch';
import type { Student } from '@/domain/types';
import { useSyncStatus } from '@/hooks/useSyncStatus';

import { GoalStrip } from '../goal/GoalStrip';
import type { BoardController } from '../useBoardController';
import type { BoardLayout } from '../useBoardLayout';
import { ClassroomShortcuts } from './ClassroomShortcuts';
import { useStripHeight } from './useStripHeight';

interface StatusStripProps {
  board: BoardController;
  layout: BoardLayout;
  visibleStudents: Student[];
  /** The start of a nickname, typed on a keyboard. */
  typedText: string;
}

function SearchBanner({ visibleStudents, typedText }: StatusStripProps): ReactNode {
  const student = findStudentByPrefix(visibleStudents, typedText);
  const detail = student ? `Enter picks ${student.nickname}` : 'No name starts like this';
  return <Banner singleLine icon="search" title={typedText} detail={detail} />;
}

function SelectionBanner({ board, visibleStudents }: StatusStripProps): ReactNode {
  const selectedIds = board.selectedStudents.map(({ id }) => id);
  const selectableIds = visibleStudents.map(({ id }) => id).filter((id) => !board.attendance.absentStudentIds.has(id));
  const isAllSelected = selectableIds.every((id) => selectedIds.includes(id));
  const nextIds = isAllSelected ? [] : union(selectedIds, selectableIds);

  return (
    <Banner
      singleLine
      icon="checkmark-circle"
      title={`${selectedIds.length} selected`}
      action={{
        label: isAllSelected ? 'Clear' : 'Select all',
        onPress: () => board.setMode({ type: 'select', selectedStudentIds: nextIds }),
      }}
    />
  );
}

function StripContent(props: StatusStripProps): ReactNode {
  const { isOffline } = useSyncStatus();
  const { classroom, mode, pinnedBehaviour, quickAwards, attendance, openModal } = props.board;

  if (props.typedText) return <SearchBanner {...props} />;
  if (mode.type === 'select') return <SelectionBanner {...props} />;
  if (isOffline) return <OfflineBanner singleLine />;
  if (mode.type === 'attendance') return <Banner singleLine icon="hand-left" title="Who’s away today?" />;
  if (pinnedBehaviour) {
    // The action bar names the behaviour too.
    const title = `Each tap gives +${pinnedBehaviour.points}${props.layout.isNarrow ? '' : ` ${pinnedBehaviour.name}`}`;
    return <Banner singleLine icon="flash" title={title} detail={`${quickAwards.length} given`} />;
  }
  if (props.layout.hasGoalCard) return <ClassroomShortcuts classId={classroom.id} attendance={attendance} />;
  return <GoalStrip goal={classroom.goal} onPress={() => openModal({ type: 'goal' })} />;
}

/** One row of constant height for the goal, which the banner of a mode or of being offline replaces. */
export function StatusStrip(props: StatusStripProps): ReactNode {
  return (
    <View style={{ height: useStripHeight() }}>
      <StripContent {...props} />
    </View>
  );
}
