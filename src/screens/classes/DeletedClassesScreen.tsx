import { addDays } from 'date-fns/addDays';
import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { EmptyState } from '@/components/common/EmptyState';
import { IconTile } from '@/components/common/IconTile';
import { LimitDialog } from '@/components/common/LimitDialog';
import { ListGroup } from '@/components/common/ListGroup';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { RestoreRow } from '@/components/common/RestoreRow';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { RESTORE_PERIOD_DAYS } from '@/constants/limits';
import { useShowToast } from '@/context/ToastContext';
import { getClassroomCapacityError } from '@/domain/capacity';
import { formatDate } from '@/domain/dates';
import type { DeletedClassroom } from '@/domain/types';
import { useClassrooms } from '@/hooks/useClassrooms';
import { useDeletedClassrooms } from '@/hooks/useDeletedClassrooms';
import { useEnqueueOperations } from '@/hooks/useEnqueueOperations';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useTeacher } from '@/hooks/useTeacher';

export function DeletedClassesScreen(): ReactNode {
  const classrooms = useClassrooms();
  const deletedClassrooms = useDeletedClassrooms();
  const { timeZone } = useTeacher();
  const { isOffline } = useSyncStatus();
  const enqueueOperations = useEnqueueOperations();
  const showToast = useShowToast();
  const [capacityError, setCapacityError] = useState<string>();

  const restoreClassroom = ({ id, name }: DeletedClassroom): void => {
    const error = getClassroomCapacityError(classrooms);
    if (error) return setCapacityError(error);
    enqueueOperations({ type: 'restore_classroom', classId: id });
    showToast(isOffline ? `${name} will be back in Classes once you’re online` : `${name} is back in Classes`);
  };

  return (
    <Screen header={<ScreenHeader title="Deleted classes" />}>
      <OfflineBanner />
      {deletedClassrooms.length === 0 ? (
        <EmptyState
          illustration="emptyHistory"
          title="No deleted classes"
          message={`A class that you delete waits here for ${RESTORE_PERIOD_DAYS} days, in case you change your mind.`}
        />
      ) : (
        <>
          <AppText color="textSecondary">
            {`A class comes back with its students and points. After ${RESTORE_PERIOD_DAYS} days it’s erased for good.`}
          </AppText>
          <ListGroup dividerInset={68}>
            {deletedClassrooms.map((classroom) => (
              <RestoreRow
                key={classroom.id}
                leading={<IconTile name="school-outline" />}
                title={classroom.name}
                subtitle={`Kept until ${formatDate(addDays(classroom.deletedAt, RESTORE_PERIOD_DAYS).getTime(), timeZone)}`}
                onRestore={() => restoreClassroom(classroom)}
              />
            ))}
          </ListGroup>
        </>
      )}
      {capacityError && <LimitDialog message={capacityError} onClose={() => setCapacityError(undefined)} />}
    </Screen>
  );
}
