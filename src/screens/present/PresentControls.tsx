import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { Tag } from '@/components/common/Tag';
import { useGoBack } from '@/hooks/useGoBack';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { spacing } from '@/theme/spacing';

import { PresentOptionsSheet } from './PresentOptionsSheet';
import type { PresentOptions } from './usePresentOptions';

/** The teacher's corner of the screen. */
export function PresentControls({ options }: { options: PresentOptions }): ReactNode {
  const goBack = useGoBack();
  const { isOffline } = useSyncStatus();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View style={styles.controls}>
      {isOffline && <Tag icon="cloud-offline-outline" label="Offline – will sync" />}
      <IconButton icon="options-outline" label="Board options" fill="surface" onPress={() => setIsSheetOpen(true)} />
      <IconButton icon="close" label="Stop presenting" fill="surface" onPress={goBack} />
      {isSheetOpen && <PresentOptionsSheet options={options} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: spacing.sm },
});
