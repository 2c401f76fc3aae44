import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { Platform, Share, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { useDesignTokens } from '@/context/AppearanceContext';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

import { QrCode } from './QrCode';

const MIN_DETAILS_WIDTH = 150;

interface LinkCardProps {
  url: string;
  /** Omitted for a co-teacher. */
  onRegenerate?: () => void;
}

export function LinkCard({ url, onRegenerate }: LinkCardProps): ReactNode {
  const { colors, textScale } = useDesignTokens();

  return (
    <Card style={styles.card}>
      <View style={[styles.linkRow, { backgroundColor: colors.background }]}>
        <Icon name="link-outline" size={20} color="primary" />
        <AppText selectable numberOfLines={1} style={styles.url}>
          {url}
        </AppText>
        {Platform.OS === 'web' ? (
          <IconButton icon="open-outline" label="Open the display" color="primary" onPress={() => openURL(url)} />
        ) : (
          <IconButton
            icon="share-outline"
            label="Share link"
            color="primary"
            onPress={() => Share.share({ message: url })}
          />
        )}
      </View>
      <View style={styles.scanRow}>
        <QrCode text={url} label="QR code of the display link" />
        <View style={[styles.details, { flexBasis: MIN_DETAILS_WIDTH * textScale }]}>
          <AppText bold>Or scan to open</AppText>
          <AppText variant="caption" color="textSecondary" style={styles.description}>
            View only: nicknames, creatures and totals.
          </AppText>
          {onRegenerate && <Button variant="link" icon="refresh" label="Make a new link" onPress={onRegenerate} />}
          <AppText variant="caption" color="textSecondary">
            {onRegenerate ? 'The old one stops working.' : 'Only the class’s owner can make a new link.'}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.sm },
  linkRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingLeft: spacing.compact,
    paddingRight: spacing.xs,
    borderRadius: radius.md,
  },
  url: { flex: 1 },
  scanRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  details: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start' },
  description: { marginVertical: spacing.xs },
});
