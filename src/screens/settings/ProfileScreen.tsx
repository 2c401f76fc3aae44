import { FormikProvider, useFormik } from 'formik';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';

import { DisplayNameField } from '@/components/account/DisplayNameField';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { TeacherAvatar } from '@/components/common/TeacherAvatar';
import { DISPLAY_NAME_SCHEMA } from '@/domain/credentials';
import { cleanText } from '@/domain/text';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useEnqueueOperations } from '@/hooks/useEnqueueOperations';
import { useTeacher } from '@/hooks/useTeacher';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme/spacing';

const SCHEMA = object({ displayName: DISPLAY_NAME_SCHEMA });

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactNode {
  const { displayName, email } = useTeacher();
  const enqueueOperations = useEnqueueOperations();
  const form = useFormik({
    initialValues: { displayName },
    validationSchema: SCHEMA,
    onSubmit: (values) => {
      enqueueOperations({ type: 'update_teacher', ...SCHEMA.cast(values) });
      navigation.goBack();
    },
  });
  const { discardDialog } = useDiscardConfirmation(form.dirty && !form.isSubmitting);

  return (
    <FormikProvider value={form}>
      <Screen
        width="narrow"
        header={<ScreenHeader title="Profile" />}
        footer={<Button label="Save" disabled={form.isSubmitting} onPress={form.submitForm} />}
      >
        <View style={styles.identity}>
          <TeacherAvatar displayName={cleanText(form.values.displayName) || displayName} size={96} />
          <AppText color="textSecondary" align="center" style={styles.email}>
            {email}
          </AppText>
        </View>
        <DisplayNameField enterKeyHint="done" onSubmitEditing={form.submitForm} />
        {discardDialog}
      </Screen>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.compact, paddingVertical: spacing.sm },
  email: { maxWidth: '100%' },
});
