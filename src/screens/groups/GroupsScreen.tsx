import { useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Grid } from '@/components/common/Grid';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { getGroupMembers } from '@/domain/groupEditing';
import { getActiveStudents } from '@/domain/students';
import type { Group } from '@/domain/types';
import { useContentWidth } from '@/hooks/useContentWidth';
import type { ClassroomScreenProps } from '@/navigation/routes';

import { GroupCard } from './GroupCard';
import { GroupFormSheet } from './GroupFormSheet';

const TWO_COLUMN_WIDTH = 640;

export function GroupsScreen({ classroom }: ClassroomScreenProps<'Groups'>): ReactNode {
  const [form, setForm] = useState<{ group?: Group }>();
  const columnCount = useContentWidth('regular') < TWO_COLUMN_WIDTH ? 1 : 2;
  const students = getActiveStudents(classroom);
  const ungroupedStudents = getGroupMembers(students, null);

  return (
    <Screen
      header={<ScreenHeader title="Table groups" subtitle={classroom.name} />}
      footer={<Button icon="add" label="Add group" onPress={() => setForm({})} />}
    >
      <OfflineBanner />
      {classroom.groups.length === 0 ? (
        <EmptyState
          illustration="emptyStudents"
          title="No table groups yet"
          message="Put students in groups, then give a whole table points at once."
        />
      ) : (
        <Grid columnCount={columnCount}>
          {classroom.groups.map((group) => (
            <GroupCard
              key={group.id}
              name={group.name}
              colour={group.colour}
              students={getGroupMembers(students, group.id)}
              onPress={() => setForm({ group })}
            />
          ))}
          {ungroupedStudents.length > 0 && <GroupCard name="Not in a group" students={ungroupedStudents} />}
        </Grid>
      )}
      {form && <GroupFormSheet classroom={classroom} group={form.group} onClose={() => setForm(undefined)} />}
    </Screen>
  );
}
