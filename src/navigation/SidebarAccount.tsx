import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { TeacherAvatar } from '@/components/common/TeacherAvatar';
import type { IconName } from '@/constants/icons';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useTeacher } from '@/hooks/useTeacher';
import { spacing } from '@/theme/spacing';

function describeSyncStatus(isOffline: boolean, pendingOperationCount: number): { icon: IconName; label: string } {
  if (isOffline) return { icon: 'cloud-offline-outline', label: 'Offline' };
  if (pendingOperationCount > 0) return { icon: 'cloud-upload-outline', label: 'Syncing' };
  return { icon: 'cloud-done-outline', label: 'Up to date' };
}

export function SidebarAccount(): ReactNode {
  const { displayName } = useTeacher();
  const { isOffline, pendingOperationCount } = useSyncStatus();
  const { icon, label } = describeSyncStatus(isOffline, pendingOperationCount);

  return (
    <View style={styles.account}>
      <TeacherAvatar displayName={displayName} />
      <View style={styles.text}>
        <AppText bold numberOfLines={1}>
          {displayName}
        </AppText>
        <View style={styles.status}>
          <Icon name={icon} size={14} color="textSecondary" />
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  account: { flexDirection: 'row', alignItems: 'center', gap: spacing.compact, paddingHorizontal: spacing.xs },
  text: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
