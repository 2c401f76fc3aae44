import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Grid } from '@/components/common/Grid';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { useDesignTokens } from '@/context/AppearanceContext';
import { getOtherMembers, listMemberNames } from '@/domain/coteachers';
import { formatCount } from '@/domain/formatCount';
import { sumPoints } from '@/domain/stats';
import type { Classroom } from '@/domain/types';
import { useStats } from '@/hooks/useStats';
import { useTeacher } from '@/hooks/useTeacher';
import type { ClassroomParamList } from '@/navigation/routes';

import { BoardSettings } from './BoardSettings';
import { MenuCard } from './MenuCard';

type MenuRouteName = Exclude<keyof ClassroomParamList, 'StudentEditor' | 'StudentReport'>;

interface ClassroomMenuSheetProps {
  classroom: Classroom;
  onShowShortcuts: () => void;
  onClose: () => void;
}

function countUnarchived(entities: { archived: boolean }[]): number {
  return entities.filter(({ archived }) => !archived).length;
}

export function ClassroomMenuSheet({ classroom, onShowShortcuts, onClose }: ClassroomMenuSheetProps): ReactNode {
  const navigation = useNavigation();
  const teacher = useTeacher();
  const { textScale } = useDesignTokens();
  const { result: weekStats } = useStats(classroom, 'this-week');
  const otherTeacherNames = listMemberNames(getOtherMembers([classroom], teacher.id));

  function openScreen(routeName: MenuRouteName): void {
    onClose();
    navigation.navigate(routeName, { classId: classroom.id });
  }

  return (
    <Sheet
      title={classroom.name}
      subtitle={otherTeacherNames ? `Shared with ${otherTeacherNames}` : undefined}
      onClose={onClose}
    >
      <Grid columnCount={textScale > 1.1 ? 1 : 2}>
        <MenuCard
          title="Students"
          detail={`${countUnarchived(classroom.students)} in class`}
          icon="happy-outline"
          accent="orange"
          onPress={() => openScreen('Students')}
        />
        <MenuCard
          title="Groups"
          detail={formatCount(classroom.groups.length, 'table')}
          icon="people-outline"
          accent="teal"
          onPress={() => openScreen('Groups')}
        />
        <MenuCard
          title="Behaviours"
          detail={`${countUnarchived(classroom.behaviours)} in use`}
          icon="heart-outline"
          accent="pink"
          onPress={() => openScreen('Behaviours')}
        />
        <MenuCard
          title="Rewards"
          detail={`${countUnarchived(classroom.rewards)} on offer`}
          icon="gift-outline"
          accent="purple"
          onPress={() => openScreen('Rewards')}
        />
      </Grid>
      <ListGroup>
        <ListRow
          icon="bar-chart-outline"
          title="Stats"
          value={weekStats && `${sumPoints(weekStats.data.byDay)} this week`}
          onPress={() => openScreen('Stats')}
        />
        <ListRow icon="easel-outline" title="Present" onPress={() => openScreen('Present')} />
        <ListRow icon="print-outline" title="Board print" onPress={() => openScreen('BoardPrint')} />
        <ListRow icon="tv-outline" title="Live display" onPress={() => openScreen('LiveDisplay')} />
        <ListRow icon="shapes-outline" title="Tools" onPress={() => openScreen('ClassTools')} />
        <ListRow icon="settings-outline" title="Class settings" onPress={() => openScreen('ClassSettings')} />
      </ListGroup>
      <BoardSettings classId={classroom.id} onShowShortcuts={onShowShortcuts} />
    </Sheet>
  );
}
