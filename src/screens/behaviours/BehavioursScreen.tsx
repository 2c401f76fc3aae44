import { useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';

import { BehaviourFormSheet } from '@/components/behaviours/BehaviourFormSheet';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { IconTile } from '@/components/common/IconTile';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { ReorderableList } from '@/components/common/ReorderableList';
import { RestoreRow } from '@/components/common/RestoreRow';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { BEHAVIOUR_PRESETS } from '@/constants/behaviourPresets';
import { getCatalogueIcon } from '@/constants/icons';
import { getAwardableBehaviours } from '@/domain/awards';
import { getClassroomPresets } from '@/domain/behaviourSets';
import { formatCount } from '@/domain/formatCount';
import type { Behaviour } from '@/domain/types';
import { useClassrooms } from '@/hooks/useClassrooms';
import { useEnqueueOperations } from '@/hooks/useEnqueueOperations';
import type { ClassroomScreenProps } from '@/navigation/routes';

import { BehaviourImportSheet } from './BehaviourImportSheet';
import { BehaviourRow } from './BehaviourRow';

type OpenSheet = { type: 'form'; behaviour?: Behaviour } | { type: 'presets' } | { type: 'classrooms' };

export function BehavioursScreen({ classroom }: ClassroomScreenProps<'Behaviours'>): ReactNode {
  const classId = classroom.id;
  const enqueueOperations = useEnqueueOperations();
  const scrollRef = useAnimatedRef<ScrollView>();
  const [sheet, setSheet] = useState<OpenSheet>();
  const classroomPresets = getClassroomPresets(useClassrooms().filter(({ id }) => id !== classId));
  const behaviours = getAwardableBehaviours(classroom);
  const archivedBehaviours = classroom.behaviours.filter((behaviour) => behaviour.archived);
  const sheetProps = { classroom, onClose: () => setSheet(undefined) };

  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader title="Behaviours" subtitle={classroom.name} />}
      footer={<Button icon="add" label="Add behaviour" onPress={() => setSheet({ type: 'form' })} />}
    >
      <OfflineBanner />
      {behaviours.length === 0 ? (
        <EmptyState
          compact
          illustration="emptyClasses"
          title="What will you celebrate?"
          message="Add the behaviours that earn points in this class, or start from a set."
        />
      ) : (
        <Section title="In use" detail="Drag to reorder, tap to edit">
          <ReorderableList
            items={behaviours}
            scrollRef={scrollRef}
            getLabel={(behaviour) => behaviour.name}
            renderItem={(behaviour, _index, hasArrows) => (
              <BehaviourRow
                compact={hasArrows}
                behaviour={behaviour}
                onPress={() => setSheet({ type: 'form', behaviour })}
              />
            )}
            onReorder={(items) =>
              enqueueOperations({ type: 'reorder_behaviours', classId, behaviourIds: items.map(({ id }) => id) })
            }
          />
        </Section>
      )}
      <ListGroup>
        <ListRow icon="albums-outline" title="Add a ready-made set" onPress={() => setSheet({ type: 'presets' })} />
        {classroomPresets.length > 0 && (
          <ListRow
            icon="copy-outline"
            title="Copy from another class"
            onPress={() => setSheet({ type: 'classrooms' })}
          />
        )}
      </ListGroup>
      {archivedBehaviours.length > 0 && (
        <Section title="Archived" detail="Still counted in Stats">
          <ListGroup dividerInset={68}>
            {archivedBehaviours.map(({ id, name, points, icon }) => (
              <RestoreRow
                key={id}
                leading={<IconTile name={getCatalogueIcon(icon).name} />}
                title={name}
                subtitle={`+${formatCount(points, 'point')}`}
                onRestore={() =>
                  enqueueOperations({ type: 'update_behaviour', classId, behaviourId: id, archived: false })
                }
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {sheet?.type === 'form' && <BehaviourFormSheet {...sheetProps} behaviour={sheet.behaviour} />}
      {sheet?.type === 'presets' && (
        <BehaviourImportSheet {...sheetProps} title="Ready-made sets" presets={BEHAVIOUR_PRESETS} />
      )}
      {sheet?.type === 'classrooms' && (
        <BehaviourImportSheet {...sheetProps} title="Copy from another class" presets={classroomPresets} />
      )}
    </Screen>
  );
}
