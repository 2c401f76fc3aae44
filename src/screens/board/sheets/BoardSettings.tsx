import type { ReactNode } from 'react';

import { hasKeyboardShortcuts } from '@/components/award/useDigitKeys';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useDesignTokens } from '@/context/AppearanceContext';
import type { StudentOrder } from '@/domain/students';
import { useBoardPreferences } from '@/hooks/useBoardPreferences';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { updateAppearance } from '@/store/appearanceStore';

const ORDER_OPTIONS: { value: StudentOrder; label: string }[] = [
  { value: 'name', label: 'By name' },
  // The balance is the number on a tile.
  { value: 'balance', label: 'By points' },
  { value: 'group', label: 'By group' },
];

interface BoardSettingsProps {
  classId: string;
  onShowShortcuts: () => void;
}

/** The part of the class menu that changes how this device shows the board. */
export function BoardSettings({ classId, onShowShortcuts }: BoardSettingsProps): ReactNode {
  const { reducedStimulation } = useDesignTokens();
  const isWideLayout = useIsWideLayout();
  const { studentOrder, setStudentOrder, isProjecting, setIsProjecting } = useBoardPreferences(classId);

  return (
    <Section title="Board" detail="On this device">
      <SegmentedControl label="Sort students" options={ORDER_OPTIONS} value={studentOrder} onChange={setStudentOrder} />
      <ListGroup>
        <SwitchRow
          icon="leaf-outline"
          title="Calm mode"
          subtitle="Muted colours, no confetti or award sounds"
          value={reducedStimulation}
          onChange={(value) => updateAppearance({ reducedStimulation: value })}
        />
        {isWideLayout && (
          <SwitchRow
            icon="eye-off-outline"
            title="Projecting this board"
            subtitle="Hides recent activity and Not yet today"
            value={isProjecting}
            onChange={setIsProjecting}
          />
        )}
        {hasKeyboardShortcuts() && (
          <ListRow icon="keypad-outline" title="Keyboard shortcuts" onPress={onShowShortcuts} />
        )}
      </ListGroup>
    </Section>
  );
}
