import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Grid } from '@/components/common/Grid';
import { TrialBanner } from '@/components/subscription/TrialBanner';
import { useDesignTokens } from '@/context/AppearanceContext';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useHasAccess } from '@/hooks/useHasAccess';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

import { TOOL_NAMES, TOOLS } from '../toolCatalogue';
import { ToolPicture } from './ToolPicture';

const FOUR_COLUMN_MIN_WIDTH = 860;
const PICTURE_HEIGHT = 86;
/** The column width at which a picture has `PICTURE_HEIGHT`. */
const REFERENCE_CARD_WIDTH = 184;
const MAX_PICTURE_SCALE = 1.8;

export function ToolGrid({ classId }: { classId: string | undefined }): ReactNode {
  const navigation = useNavigation();
  const { accents, textScale } = useDesignTokens();
  const hasAccess = useHasAccess();
  const width = useContentWidth('wide');
  const narrowColumnCount = width / textScale < 230 ? 1 : 2;
  const columnCount = width >= FOUR_COLUMN_MIN_WIDTH ? 4 : narrowColumnCount;
  const scale = Math.min(width / columnCount / REFERENCE_CARD_WIDTH, MAX_PICTURE_SCALE);

  return (
    <>
      {!hasAccess && <TrialBanner />}
      <Grid columnCount={columnCount}>
        {TOOL_NAMES.map((name) => {
          const { title, tagline, accent } = TOOLS[name];
          return (
            <Card
              key={name}
              aria-label={`${title}, ${tagline}`}
              onPress={() => navigation.navigate(name, classId ? { classId } : undefined)}
              style={styles.card}
            >
              <View
                aria-hidden
                style={[styles.picture, { height: PICTURE_HEIGHT * scale, backgroundColor: accents[accent].tint }]}
              >
                <ToolPicture name={name} scale={scale} />
              </View>
              <View style={styles.text}>
                <AppText variant="label">{title}</AppText>
                <AppText variant="caption" color="textSecondary">
                  {tagline}
                </AppText>
              </View>
            </Card>
          );
        })}
      </Grid>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: spacing.inner },
  picture: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.md, overflow: 'hidden' },
  text: { paddingHorizontal: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
