import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { FormSheet } from '@/components/common/FormSheet';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { GoalSheet } from '@/components/goal/GoalSheet';
import { ExportRow } from '@/components/reports/ExportRow';
import { RESTORE_PERIOD_DAYS } from '@/constants/limits';
import { useShowToast } from '@/context/ToastContext';
import { CLASSROOM_SCHEMA } from '@/domain/classroomSchemas';
import { getOtherMembers, listMemberNames } from '@/domain/coteachers';
import { isOwner } from '@/domain/membership';
import { useEnqueueOperations } from '@/hooks/useEnqueueOperations';
import { useTeacher } from '@/hooks/useTeacher';
import type { ClassroomScreenProps } from '@/navigation/routes';

import { ClassNameField } from './ClassNameField';
import { GoalCard } from './GoalCard';

export function ClassSettingsScreen({ classroom, navigation }: ClassroomScreenProps<'ClassSettings'>): ReactNode {
  const { id: classId, name } = classroom;
  const teacher = useTeacher();
  const enqueueOperations = useEnqueueOperations();
  const showToast = useShowToast();
  const [overlay, setOverlay] = useState<'rename' | 'goal' | 'delete' | null>(null);
  const otherTeacherNames = listMemberNames(getOtherMembers([classroom], teacher.id));
  const sharingWarning = otherTeacherNames ? ' Your co-teachers will lose it too.' : '';
  const closeOverlay = (): void => setOverlay(null);

  const deleteClassroom = (): void => {
    closeOverlay();
    navigation.popTo('Tabs', { screen: 'Classes' });
    enqueueOperations({ type: 'delete_classroom', classId });
    showToast(`${name} deleted`);
  };

  return (
    <Screen header={<ScreenHeader title="Class settings" subtitle={name} />}>
      <OfflineBanner />
      <Section title="Class goal">
        <GoalCard goal={classroom.goal} onPress={() => setOverlay('goal')} />
      </Section>
      <Section title="Class">
        <ListGroup>
          <ListRow icon="school-outline" title="Class name" value={name} onPress={() => setOverlay('rename')} />
          <ListRow
            icon="people-outline"
            title="Co-teachers"
            subtitle={otherTeacherNames || 'Invite another teacher to share this class'}
            onPress={() => navigation.navigate('Coteachers', { classId })}
          />
          <ExportRow classroom={classroom} />
        </ListGroup>
      </Section>
      {isOwner(classroom, teacher.id) && (
        <ListGroup>
          <ListRow
            destructive
            icon="trash-outline"
            title="Delete class"
            subtitle={`You can restore it for ${RESTORE_PERIOD_DAYS} days`}
            trailing={null}
            onPress={() => setOverlay('delete')}
          />
        </ListGroup>
      )}
      {overlay === 'goal' && <GoalSheet classroom={classroom} onClose={closeOverlay} />}
      {overlay === 'rename' && (
        <FormSheet
          title="Rename class"
          initialValues={{ name }}
          schema={CLASSROOM_SCHEMA}
          onSubmit={(fields) => enqueueOperations({ type: 'update_classroom', classId, ...fields })}
          onClose={closeOverlay}
        >
          {(form) => <ClassNameField onSubmitEditing={form.submitForm} />}
        </FormSheet>
      )}
      {overlay === 'delete' && (
        <ConfirmDialog
          destructive
          title={`Delete ${name}?`}
          message={`You can restore it for ${RESTORE_PERIOD_DAYS} days. After that, its students and points are erased.${sharingWarning}`}
          confirmLabel="Delete"
          onConfirm={deleteClassroom}
          onCancel={closeOverlay}
        />
      )}
    </Screen>
  );
}
