import { capitalize } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { ColourPicker } from '@/components/common/ColourPicker';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { FormSheet } from '@/components/common/FormSheet';
import { FormTextField } from '@/components/common/FormTextField';
import { LimitDialog } from '@/components/common/LimitDialog';
import { Section } from '@/components/common/Section';
import { StudentChecklist } from '@/components/students/StudentChecklist';
import type { StudentTileProps } from '@/components/students/StudentTile';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useDesignTokens } from '@/context/AppearanceContext';
import { getCapacityError } from '@/domain/capacity';
import { buildGroupSchema } from '@/domain/classroomSchemas';
import { getGroupMembers, getNewGroupDefaults } from '@/domain/groupEditing';
import { getActiveStudents } from '@/domain/students';
import type { Classroom, Group, Student } from '@/domain/types';
import { useEnqueueOperations } from '@/hooks/useEnqueueOperations';
import { ACCENT_NAMES } from '@/theme/accents';

import { useSaveGroup, type GroupFields } from './useSaveGroup';

interface GroupFormSheetProps {
  classroom: Classroom;
  /** The group to edit. Without one, the form creates a group. */
  group?: Group;
  onClose: () => void;
}

export function GroupFormSheet({ classroom, group, onClose }: GroupFormSheetProps): ReactNode {
  const { accents } = useDesignTokens();
  const enqueueOperations = useEnqueueOperations();
  const students = getActiveStudents(classroom);
  const siblings = classroom.groups.filter(({ id }) => id !== group?.id);
  const [initialValues] = useState<GroupFields>(
    group
      ? { name: group.name, colour: group.colour, studentIds: getGroupMembers(students, group.id).map(({ id }) => id) }
      : { ...getNewGroupDefaults(siblings), studentIds: [] },
  );
  const saveGroup = useSaveGroup(classroom, group?.id, initialValues);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [capacityError] = useState(!group && getCapacityError(classroom, 'groups'));

  if (capacityError) return <LimitDialog message={capacityError} onClose={onClose} />;

  const getTileProps = ({ nickname, groupId }: Student): Partial<StudentTileProps> => {
    const otherGroup = siblings.find(({ id }) => id === groupId);
    const label = otherGroup ? `${nickname}, in ${otherGroup.name}` : nickname;
    return { badge: 'none', groupColour: otherGroup?.colour, 'aria-label': label };
  };

  const deleteGroup = ({ id }: Group): void => {
    enqueueOperations({ type: 'delete_group', classId: classroom.id, groupId: id });
    onClose();
  };

  return (
    <FormSheet
      title={group ? 'Edit group' : 'New group'}
      initialValues={initialValues}
      schema={buildGroupSchema(siblings)}
      secondaryAction={
        group && (
          <Button variant="outline" icon="trash-outline" label="Delete" onPress={() => setIsConfirmingDeletion(true)} />
        )
      }
      onSubmit={saveGroup}
      onClose={onClose}
    >
      {({ values, setFieldValue }) => (
        <>
          <FormTextField
            selectTextOnFocus
            name="name"
            label="Name"
            icon="people-outline"
            maxCharacters={MAX_NAME_LENGTH}
          />
          <ColourPicker
            options={ACCENT_NAMES.map((name) => ({ value: name, label: capitalize(name), fill: accents[name].dot }))}
            value={values.colour}
            onChange={(colour) => setFieldValue('colour', colour)}
          />
          {students.length > 0 && (
            <Section
              title={`Students · ${values.studentIds.length}`}
              detail={siblings.length > 0 ? 'A dot means another group' : undefined}
            >
              <StudentChecklist
                students={students}
                selectedIds={values.studentIds}
                getTileProps={getTileProps}
                onChange={(studentIds) => setFieldValue('studentIds', studentIds)}
              />
            </Section>
          )}
          {group && isConfirmingDeletion && (
            <ConfirmDialog
              destructive
              title={`Delete ${group.name}?`}
              message="Its students stay in the class and keep their points."
              confirmLabel="Delete group"
              onConfirm={() => deleteGroup(group)}
              onCancel={() => setIsConfirmingDeletion(false)}
            />
          )}
        </>
      )}
    </FormSheet>
  );
}
