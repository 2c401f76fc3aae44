import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { FieldError } from '@/components/common/FieldError';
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
import { LayoutPicker } from './LayoutPicker';

const CONTROLS_WIDTH = 344;
const SIDE_BY_SIDE_MIN_WIDTH = 640;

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

  const buttons = (
    <View style={styles.buttons}>
      {actions.errorMessage && <FieldError message={actions.errorMessage} />}
      <ButtonRow>
        <Button
          grow
          variant="tonal"
          icon={actions.shareIcon}
          label={actions.shareLabel}
          loading={actions.pendingAction === 'share'}
          onPress={actions.sharePdf}
        />
        <Button grow variant="tonal" icon="easel-outline" label="Present" onPress={() => onPresent(options)} />
      </ButtonRow>
      <Button
        icon="print-outline"
        label="Print"
        loading={actions.pendingAction === 'print'}
        onPress={actions.printDocument}
      />
    </View>
  );

  return (
    <Screen width="wide" header={header} footer={!isSideBySide && buttons}>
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
          {isSideBySide && buttons}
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
  buttons: { gap: spacing.sm },
});
