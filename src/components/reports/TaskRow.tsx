import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/common/FieldError';
import { ListRow } from '@/components/common/ListRow';
import type { IconName } from '@/constants/icons';
import { useDesignTokens } from '@/context/AppearanceContext';
import { spacing } from '@/theme/spacing';

interface TaskRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  errorMessage: string;
  runTask: () => Promise<void>;
}

/** A list row that runs an asynchronous task and shows its progress and failure. */
export function TaskRow({ icon, title, subtitle, errorMessage, runTask }: TaskRowProps): ReactNode {
  const { colors } = useDesignTokens();
  const { mutate, isPending, isError } = useMutation({ mutationFn: runTask });

  return (
    <View>
      <ListRow
        icon={icon}
        title={title}
        subtitle={subtitle}
        aria-busy={isPending}
        disabled={isPending}
        trailing={isPending ? <ActivityIndicator aria-hidden color={colors.primary} /> : undefined}
        onPress={() => mutate()}
      />
      {isError && (
        <View style={styles.error}>
          <FieldError message={errorMessage} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.md, paddingBottom: spacing.compact },
});
