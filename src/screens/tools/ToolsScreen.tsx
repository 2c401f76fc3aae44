import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { TabHeader } from '@/components/common/TabHeader';

import { ToolGrid } from './cards/ToolGrid';
import { ClassSwitcher } from './ClassSwitcher';
import { useSelectedClassroom } from './useSelectedClassroom';

export function ToolsScreen(): ReactNode {
  const [classroom, selectClassroom] = useSelectedClassroom();
  const switcher = classroom && <ClassSwitcher classroom={classroom} onSelect={selectClassroom} />;

  return (
    <Screen width="wide" header={<TabHeader title="Tools" action={switcher} />}>
      <ToolGrid classId={classroom?.id} />
    </Screen>
  );
}
