import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import type { ClassroomScreenProps } from '@/navigation/routes';

import { ToolGrid } from './cards/ToolGrid';

export function ClassToolsScreen({ classroom }: ClassroomScreenProps<'ClassTools'>): ReactNode {
  return (
    <Screen width="wide" header={<ScreenHeader title="Tools" subtitle={classroom.name} />}>
      <ToolGrid classId={classroom.id} />
    </Screen>
  );
}
