import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { useDesignTokens } from '@/context/AppearanceContext';
import { useServices } from '@/context/ServicesContext';
import { useShowToast } from '@/context/ToastContext';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

/** An invitation's code, for an owner who passes it on without the mail. */
export function InvitationCode({ code }: { code: string }): ReactNode {
  const { colors } = useDesignTokens();
  const { apiUrl } = useServices();
  const showToast = useShowToast();

  async function copyLink(): Promise<void> {
    const isCopied = await setStringAsync(`${apiUrl}/invite/${code}`);
    showToast(isCopied ? 'Link copied' : 'Couldn’t copy the link. Share the code instead.');
  }

  return (
    <View style={[styles.box, { backgroundColor: colors.primaryContainer }]}>
      <AppText selectable variant="title" style={styles.code}>
        {code}
      </AppText>
      <Button label="Copy link" variant="link" icon="link-outline" onPress={copyLink} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.compact,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
  },
  code: { letterSpacing: 2 },
});
