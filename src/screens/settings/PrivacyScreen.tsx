import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme/spacing';

import { PRIVACY_TOPICS } from './privacyTopics';

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Privacy" />}>
      <View style={styles.introduction}>
        <AppText variant="headline">As little as possible</AppText>
        <AppText color="textSecondary">No ads and no tracking. Student data is never sold or shared.</AppText>
      </View>
      {PRIVACY_TOPICS.map(({ title, icon, accent, paragraphs }) => (
        <Card key={title} style={styles.card}>
          <View style={styles.titleRow}>
            <IconTile name={icon} accent={accent} />
            <AppText role="heading" aria-level={2} variant="label" style={styles.title}>
              {title}
            </AppText>
          </View>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </Card>
      ))}
      {/* Only a signed-out visitor who opened this page's address has nothing to go back to. */}
      {!navigation.canGoBack() && <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs },
  card: { gap: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.compact },
  title: { flex: 1 },
});
