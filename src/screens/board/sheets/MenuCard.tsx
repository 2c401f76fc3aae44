import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import type { IconName } from '@/constants/icons';
import type { AccentName } from '@/theme/accents';
import { spacing } from '@/theme/spacing';

interface MenuCardProps {
  title: string;
  detail: string;
  icon: IconName;
  accent: AccentName;
  onPress: () => void;
}

export function MenuCard({ title, detail, icon, accent, onPress }: MenuCardProps): ReactNode {
  return (
    <Card aria-label={`${title}, ${detail}`} onPress={onPress} style={styles.card}>
      <IconTile name={icon} accent={accent} size={44} />
      <View style={styles.text}>
        <AppText bold>{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 10, padding: spacing.compact, paddingRight: 0 },
  text: { flex: 1 },
});
