import { pick } from 'es-toolkit';
import { FormikProvider, useFormik } from 'formik';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { RESTORE_PERIOD_DAYS } from '@/constants/limits';
import { useShowToast } from '@/context/ToastContext';
import { getChangedFields } from '@/domain/changedFields';
import { NICKNAME_SCHEMA } from '@/domain/classroomSchemas';
import { includesName } from '@/domain/names';
import { cleanText } from '@/domain/text';
import type { Classroom, Student } from '@/domain/types';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useEnqueueOperations } from '@/hooks/useEnqueueOperations';
import { useGoBack } from '@/hooks/useGoBack';
import { spacing } from '@/theme/spacing';

import { AvatarPicker } from './AvatarPicker';
import { GroupPicker } from './GroupPicker';
import { NicknameField } from './NicknameField';

export function StudentForm({ classroom, student }: { classroom: Classroom; student: Student }): ReactNode {
  const goBack = useGoBack();
  const enqueueOperations = useEnqueueOperations();
  const showToast = useShowToast();
  const scrollRef = useRef<ScrollView>(null);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [initialValues] = useState(pick(student, ['nickname', 'avatarId', 'groupId']));
  const update = { type: 'update_student', classId: classroom.id, studentId: student.id } as const;

  const form = useFormik({
    initialValues,
    validationSchema: NICKNAME_SCHEMA,
    onSubmit: (values) => {
      const changes = getChangedFields(initialValues, { ...values, nickname: cleanText(values.nickname), groupId });
      if (changes) enqueueOperations({ ...update, ...changes });
      allowLeaving();
      goBack();
    },
  });
  const { nickname, avatarId } = form.values;
  // The server rejects the whole update if it names a group that another device has deleted meanwhile.
  const groupId: string | null = classroom.groups.find(({ id }) => id === form.values.groupId)?.id ?? null;
  const { discardDialog, allowLeaving } = useDiscardConfirmation(form.dirty);
  const classmates = classroom.students.filter(({ id, archived }) => id !== student.id && !archived);
  const isNicknameShared = includesName(
    classmates.map((classmate) => classmate.nickname),
    nickname,
  );

  const submitForm = (): void => {
    // Brings the nickname's error into view, if there is one.
    scrollRef.current?.scrollTo({ y: 0 });
    void form.submitForm();
  };

  const deleteStudent = (): void => {
    setIsConfirmingDeletion(false);
    allowLeaving();
    goBack();
    enqueueOperations({ ...update, archived: true });
    showToast(`${student.nickname} deleted`);
  };

  return (
    <FormikProvider value={form}>
      <Screen
        scrollRef={scrollRef}
        header={<ScreenHeader title="Edit student" dismissal="close" />}
        footer={<Button label="Save" loading={form.isSubmitting} onPress={submitForm} />}
      >
        <View style={styles.identity}>
          <Avatar avatarId={avatarId} size={88} />
          <View style={styles.nickname}>
            <NicknameField />
          </View>
        </View>
        {isNicknameShared && (
          <Banner
            tone="warning"
            icon="copy-outline"
            title={`There’s another ${cleanText(nickname)}`}
            message="Each keeps their own points. An initial helps to tell them apart."
          />
        )}
        <AvatarPicker avatarId={avatarId} onChange={(value) => form.setFieldValue('avatarId', value)} />
        <GroupPicker
          classroom={classroom}
          groupId={groupId}
          onChange={(value) => form.setFieldValue('groupId', value)}
        />
        <Button
          variant="dangerLink"
          icon="trash-outline"
          label={`Delete ${student.nickname}`}
          onPress={() => setIsConfirmingDeletion(true)}
        />
        {isConfirmingDeletion && (
          <ConfirmDialog
            destructive
            title={`Delete ${student.nickname}?`}
            message={`You can restore them from Students for ${RESTORE_PERIOD_DAYS} days. After that, their points are erased too.`}
            confirmLabel="Delete student"
            onConfirm={deleteStudent}
            onCancel={() => setIsConfirmingDeletion(false)}
          />
        )}
        {discardDialog}
      </Screen>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', gap: spacing.md },
  nickname: { flex: 1 },
});
