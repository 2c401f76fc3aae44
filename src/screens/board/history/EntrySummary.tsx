import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';

interface EntrySummaryProps {
  subject: string;
  points?: number;
  /** The behaviour or the reward. */
  description: string;
  caption: string;
  /** Ends the caption, in amber. */
  captionEmphasis?: string;
  revoked: boolean;
}

/** The two lines of text of a History row. */
export function EntrySummary(props: EntrySummaryProps): ReactNode {
  const { subject, points, description, caption, captionEmphasis, revoked } = props;
  const color = revoked ? 'textSecondary' : 'text';
  const decoration = revoked && styles.revoked;

  return (
    <View style={styles.text}>
      <AppText bold color={color}>
        {/* The left-to-right mark keeps the points after a right-to-left nickname. */}
        {`\u200E${subject}\u200E `}
        <AppText color={color} style={decoration}>
          {points !== undefined && (
            <AppText color={revoked ? color : 'primary'} style={decoration}>{`+${points} `}</AppText>
          )}
          {description}
        </AppText>
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {captionEmphasis ? `${caption} · ` : caption}
        {captionEmphasis && (
          <AppText bold variant="caption" color={revoked ? color : 'onPointsContainer'}>
            {captionEmphasis}
          </AppText>
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  revoked: { textDecorationLine: 'line-through' },
});
