import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { PaperSizeControl } from '@/components/reports/PaperSizeControl';
import { BOARD_SORT_OPTIONS, parseBoardOptions, type BoardOptions } from '@/domain/boardLayout';
import type { Classroom } from '@/domain/types';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useDocumentActions } from '@/hooks/useDocumentActions';
import { usePaperSize } from '@/hooks/usePaperSize';
import { usePrintAssets } from '@/hooks/usePrintAssets';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useToday } from '@/hooks/useToday';
import { buildBoardDocument, buildBoardPages } from '@/print/board/boardDocument';
import { spacing } from '@/theme/spacing';

import { BoardPreview } from './BoardPreview';
import { BoardPrintButtons } from './BoardPrintButtons';
import { LayoutPicker } from './LayoutPicker';

const CONTROLS_WIDTH = 344;
const SIDE_BY_SIDE_MIN_WIDTH = 640;
/** In a lower window the buttons share one row, which leaves room for the options. */
const TWO_ROW_MIN_HEIGHT = 700;

interface BoardPrintFormProps {
  header: ReactNode;
  classroom: Classroom;
  onPresent: (options: BoardOptions) => void;
}

export function BoardPrintForm({ header, classroom, onPresent }: BoardPrintFormProps): ReactNode {
  const [storedOptions, setOptions] = useStoredValue<Partial<BoardOptions>>(`boardPrint.v1:${classroom.id}`, {});
  const options = parseBoardOptions(storedOptions);
  const [paperSize] = usePaperSize();
  const boardPages = buildBoardPages(classroom, { ...options, paperSize, today: useToday().localDate });
  const { loadAssets } = usePrintAssets();
  const actions = useDocumentActions(async () => buildBoardDocument(boardPages, await loadAssets()));

  const windowSize = useWindowDimensions();
  const contentWidth = useContentWidth('wide');
  const isSideBySide = windowSize.width > windowSize.height && contentWidth >= SIDE_BY_SIDE_MIN_WIDTH;
  const isLow = windowSize.height < TWO_ROW_MIN_HEIGHT;
  const hasFooter = isLow || !isSideBySide;
  const buttons = <BoardPrintButtons actions={actions} singleRow={isLow} onPresent={() => onPresent(options)} />;

  return (
    <Screen width="wide" header={header} footer={hasFooter && buttons}>
      <View style={[styles.sections, isSideBySide && styles.sideBySide]}>
        <BoardPreview
          boardPages={boardPages}
          width={isSideBySide ? contentWidth - CONTROLS_WIDTH - spacing.md : contentWidth}
        />
        <View style={[styles.sections, isSideBySide && styles.controls]}>
          <Section title="Layout">
            <LayoutPicker layout={options.layout} onChange={(layout) => setOptions({ ...options, layout })} />
          </Section>
          <Section title="Sort by">
            {options.layout === 'leaderboard' ? (
              <AppText color="textSecondary" style={styles.sortNote}>
                Most points first. Equal scores share a rank, and everyone can see who is where.
              </AppText>
            ) : (
              <SegmentedControl
                label="Sort by"
                options={BOARD_SORT_OPTIONS}
                value={options.sort}
                onChange={(sort) => setOptions({ ...options, sort })}
              />
            )}
          </Section>
          <PaperSizeControl />
          {!hasFooter && buttons}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.md },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
  controls: { width: CONTROLS_WIDTH },
  sortNote: { minHeight: 44 },
});
