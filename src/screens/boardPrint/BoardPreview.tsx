import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { useDesignTokens } from '@/context/AppearanceContext';
import { usePrintAssets } from '@/hooks/usePrintAssets';
import { buildBoardDocument, type BoardPages } from '@/print/board/boardDocument';
import { PAPER_SIZES } from '@/print/paper';
import { LIGHT_COLORS } from '@/theme/colors';
import { radius } from '@/theme/radius';
import { shadows } from '@/theme/shadows';
import { spacing } from '@/theme/spacing';

import { DocumentView } from './DocumentView';

/** Of the area for the page. It is the same for every format, so that the controls beneath never move. */
const STAGE_ASPECT_RATIO = 1.41;

interface BoardPreviewProps {
  boardPages: BoardPages;
  width: number;
}

/** Shows one page at a time of the document that would be printed. */
export function BoardPreview({ boardPages, width }: BoardPreviewProps): ReactNode {
  const { colors } = useDesignTokens();
  const { assets, isError, retry } = usePrintAssets();
  const [selectedPageIndex, setSelectedPageIndex] = useState(0);

  const { format, pages, title } = boardPages;
  const pageIndex = Math.min(selectedPageIndex, pages.length - 1);
  const stageWidth = width - 2 * spacing.md;
  const stageHeight = stageWidth / STAGE_ASPECT_RATIO;
  const scale = Math.min(stageWidth / format.pixelSize.width, stageHeight / format.pixelSize.height);
  const pageCaption = pages.length > 1 ? `page ${pageIndex + 1} of ${pages.length}` : '1 page · points earned';

  return (
    <View style={[styles.panel, { width, backgroundColor: colors.surfaceMuted }]}>
      <View style={[styles.stage, { height: stageHeight }]}>
        {assets ? (
          <View
            accessible
            role="img"
            aria-label={`Preview of ${title}`}
            style={[styles.page, { width: format.pixelSize.width * scale, height: format.pixelSize.height * scale }]}
          >
            <DocumentView
              html={buildBoardDocument({ ...boardPages, pages: pages.slice(pageIndex, pageIndex + 1) }, assets).html}
              pageSize={format.pixelSize}
              scale={scale}
            />
          </View>
        ) : isError ? (
          <>
            <AppText align="center">We couldn’t load the preview.</AppText>
            <Button variant="link" label="Try again" onPress={retry} />
          </>
        ) : (
          <ActivityIndicator aria-label="Loading the preview" color={colors.primary} />
        )}
      </View>
      <View style={styles.captionRow}>
        {pages.length > 1 && (
          <IconButton
            icon="chevron-back"
            label="Previous page"
            disabled={pageIndex === 0}
            onPress={() => setSelectedPageIndex(pageIndex - 1)}
          />
        )}
        <AppText variant="caption" color="textSecondary" align="center" style={styles.caption}>
          {`${PAPER_SIZES[format.paperSize].label} ${format.orientation} · ${pageCaption}`}
        </AppText>
        {pages.length > 1 && (
          <IconButton
            icon="chevron-forward"
            label="Next page"
            disabled={pageIndex === pages.length - 1}
            onPress={() => setSelectedPageIndex(pageIndex + 1)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: spacing.md, paddingHorizontal: spacing.md, borderRadius: radius.lg },
  stage: { alignItems: 'center', justifyContent: 'center' },
  page: { overflow: 'hidden', pointerEvents: 'none', backgroundColor: LIGHT_COLORS.surface, boxShadow: shadows.page },
  captionRow: { flexDirection: 'row', alignItems: 'center', minHeight: 44 },
  caption: { flex: 1, paddingVertical: spacing.xs },
});
