import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Skeleton } from '@/components/common/Skeleton';
import { spacing } from '@/theme/spacing';

import type { OlderEntriesStatus } from './useHistory';

export function HistoryFooter({ status, onLoad }: { status: OlderEntriesStatus; onLoad: () => void }): ReactNode {
  const retryAction = { label: 'Try again', onPress: onLoad };

  return (
    <View style={styles.footer}>
      {status === 'available' && <Button variant="link" label="Show older entries" onPress={onLoad} />}
      {status === 'loading' && <Skeleton heights={[64]} />}
      {status === 'offline' && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title="Older entries need a connection"
          action={retryAction}
        />
      )}
      {status === 'error' && (
        <Banner tone="error" icon="alert-circle-outline" title="Older entries didn’t load" action={retryAction} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingVertical: spacing.md },
});
