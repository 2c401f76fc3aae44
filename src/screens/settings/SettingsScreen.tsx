import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Illustration } from '@/components/common/Illustration';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { Screen } from '@/components/common/Screen';
import { TabHeader } from '@/components/common/TabHeader';
import { spacing } from '@/theme/spacing';

import { AccountSection } from './AccountSection';
import { ProfileCard } from './ProfileCard';
import { SoundsSection } from './SoundsSection';
import { SubscriptionSection } from './SubscriptionSection';
import { TeachingSection } from './TeachingSection';

export function SettingsScreen(): ReactNode {
  return (
    <Screen header={<TabHeader title="Settings" />}>
      <OfflineBanner />
      <ProfileCard />
      <SoundsSection />
      <TeachingSection />
      <SubscriptionSection />
      <AccountSection />
      <View style={styles.footnote}>
        <Illustration name="logo" width={32} />
        <AppText variant="caption" color="textSecondary" align="center">
          No ads. Student data is never sold or shared.{'\n'}We keep a nickname, a creature and points.
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footnote: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
});
