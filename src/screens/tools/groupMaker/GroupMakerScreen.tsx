import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { formatCount } from '@/domain/formatCount';
import type { Size } from '@/domain/geometry';

import { StudentsGate, type StudentToolProps } from '../common/StudentsGate';
import { ToolLayout } from '../common/ToolLayout';
import { useToolAward } from '../common/useToolAward';
import { useToolRoute } from '../common/useToolRoute';
import { GroupCards } from './GroupCards';
import { GroupingControls } from './GroupingControls';
import { GroupPreview } from './GroupPreview';
import { SaveGroupsDialog } from './SaveGroupsDialog';
import { useGroupMaker } from './useGroupMaker';

function GroupMaker({ classroom, presentStudents }: StudentToolProps): ReactNode {
  const { isFullScreen } = useToolRoute();
  const { grouping, maxValue, groups, ungroupedCount, changeGrouping, shuffleGroups } = useGroupMaker(
    classroom.id,
    presentStudents,
  );
  const { openAwardSheet, awardOverlay } = useToolAward(classroom);
  const [isSaving, setIsSaving] = useState(false);
  const hasGroups = groups.length > 0;

  function renderStage(size: Size): ReactNode {
    if (!hasGroups) return <GroupPreview size={size} students={presentStudents} grouping={grouping} />;
    return (
      <GroupCards
        size={size}
        groups={groups}
        onAward={(students, label) => openAwardSheet({ students, label, scope: 'group' })}
      />
    );
  }

  return (
    <>
      <ToolLayout
        subtitle={`${classroom.name} · ${presentStudents.length} here today`}
        renderStage={renderStage}
        overlay={awardOverlay}
        settings={
          <>
            {ungroupedCount > 0 && (
              <Banner
                tone="warning"
                icon="person-add-outline"
                title={`${formatCount(ungroupedCount, 'student')} arrived since`}
                message="Shuffle again to include everyone."
              />
            )}
            <GroupingControls grouping={grouping} maxValue={maxValue} hasGroups={hasGroups} onChange={changeGrouping} />
          </>
        }
        actions={
          <ButtonRow>
            {hasGroups && !isFullScreen && (
              <Button
                variant="tonal"
                label="Save"
                aria-label="Save as table groups"
                onPress={() => setIsSaving(true)}
              />
            )}
            <Button grow icon="shuffle" label={hasGroups ? 'Shuffle again' : 'Make groups'} onPress={shuffleGroups} />
          </ButtonRow>
        }
      />
      {isSaving && <SaveGroupsDialog classroom={classroom} groups={groups} onClose={() => setIsSaving(false)} />}
    </>
  );
}

export function GroupMakerScreen(): ReactNode {
  return <StudentsGate>{(props) => <GroupMaker {...props} />}</StudentsGate>;
}
