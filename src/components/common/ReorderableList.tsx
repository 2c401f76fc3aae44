import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { useDesignTokens } from '@/context/AppearanceContext';
import { announceMessage } from '@/services/screenReader';
import { radius } from '@/theme/radius';
import { MIN_TARGET_SIZE, spacing } from '@/theme/spacing';

import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface ReorderableListProps<Item> {
  items: Item[];
  /** Names an item in the labels of its arrows. */
  getLabel: (item: Item) => string;
  /** The row's content after the drag handle. The arrows, when shown, leave it less room. */
  renderItem: (item: Item, index: number, hasArrows: boolean) => ReactNode;
  onReorder: (items: Item[]) => void;
  /** The enclosing scroll view, which then scrolls when a row is dragged to its edge. */
  scrollRef?: AnimatedRef<ScrollView>;
}

/** A card of rows that are dragged by a handle, or moved with arrow buttons by those who cannot drag. */
export function ReorderableList<Item extends { id: string }>({
  items,
  getLabel,
  renderItem,
  onReorder,
  scrollRef,
}: ReorderableListProps<Item>): ReactNode {
  const { colors, reducedMotion } = useDesignTokens();
  const [hasArrows, setHasArrows] = useState(false);

  const moveItem = (item: Item, toIndex: number): void => {
    const otherItems = items.filter(({ id }) => id !== item.id);
    onReorder([...otherItems.slice(0, toIndex), item, ...otherItems.slice(toIndex)]);
    announceMessage(`${getLabel(item)} is now ${toIndex + 1} of ${items.length}`);
  };

  const renderArrows = (item: Item, index: number): ReactNode => (
    <>
      <IconButton
        icon="arrow-up"
        label={`Move ${getLabel(item)} up`}
        color="primary"
        disabled={index === 0}
        onPress={() => moveItem(item, index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={`Move ${getLabel(item)} down`}
        color="primary"
        disabled={index === items.length - 1}
        onPress={() => moveItem(item, index + 1)}
      />
    </>
  );

  return (
    <View>
      <Card style={styles.card}>
        <Sortable.Grid
          customHandle
          data={items}
          keyExtractor={(item) => item.id}
          scrollableRef={scrollRef}
          overDrag="vertical"
          dragActivationDelay={0}
          // A quick drag moves further than the default allows before the first frame, which would cancel it.
          dragActivationFailOffset={Infinity}
          enableActiveItemSnap={false}
          activeItemScale={reducedMotion ? 1 : 1.03}
          inactiveItemOpacity={0.6}
          itemEntering={null}
          itemExiting={null}
          onDragEnd={({ data, fromIndex, toIndex }) => fromIndex !== toIndex && onReorder(data)}
          renderItem={({ item, index }) => (
            <View style={[styles.row, { backgroundColor: colors.surface }]}>
              {hasArrows ? (
                renderArrows(item, index)
              ) : (
                <Sortable.Handle style={styles.handle}>
                  <Icon name="reorder-two-outline" color="textSecondary" />
                </Sortable.Handle>
              )}
              <View style={styles.content}>{renderItem(item, index, hasArrows)}</View>
              {index > 0 && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
            </View>
          )}
        />
      </Card>
      {items.length > 1 && (
        <Button
          variant="link"
          icon={hasArrows ? 'checkmark' : 'swap-vertical'}
          label={hasArrows ? 'Done moving' : 'Move with arrows'}
          onPress={() => setHasArrows(!hasArrows)}
          style={styles.modeButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.xs, borderRadius: radius.lg },
  handle: { width: MIN_TARGET_SIZE, minHeight: 56, alignItems: 'center', justifyContent: 'center' },
  content: { flex: 1 },
  divider: { position: 'absolute', top: 0, right: 0, left: MIN_TARGET_SIZE + spacing.xs, height: 1 },
  modeButton: { alignSelf: 'center' },
});
