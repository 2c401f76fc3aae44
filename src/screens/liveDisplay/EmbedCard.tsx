import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { spacing } from '@/theme/spacing';

import { useCopyText } from './useCopyText';

function buildEmbedCode(url: string): string {
  // A browser makes an iframe opaque when its colour scheme differs from that of the page inside it.
  return `<iframe src="${url}" title="Live points" width="100%" height="240" style="border:0;color-scheme:light"></iframe>`;
}

export function EmbedCard({ url }: { url: string }): ReactNode {
  const copyText = useCopyText();

  return (
    <Card style={styles.card}>
      <AppText>1. In your classroom display tool, add an “Embed” or “Website” block and paste the link.</AppText>
      <AppText>2. Lay it over your lesson, as a strip or full screen. The points fit themselves in.</AppText>
      <Button
        small
        variant="tonal"
        icon="code-slash-outline"
        label="Copy embed code"
        onPress={() => copyText(buildEmbedCode(url), 'Embed code copied')}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  button: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
