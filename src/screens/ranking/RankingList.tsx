import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { EmptyState } from '@/components/common/EmptyState';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { useDesignTokens } from '@/context/AppearanceContext';
import { formatCount } from '@/domain/formatCount';
import { getPodium, type RankingEntry } from '@/domain/overallRanking';
import { filterByQuery } from '@/domain/search';
import { useProgressiveList } from '@/hooks/useProgressiveList';
import { spacing } from '@/theme/spacing';

import { Podium } from './Podium';
import { RankingRow } from './RankingRow';

/** Above this text size, three names no longer fit side by side. */
const MAX_PODIUM_TEXT_SCALE = 1.4;
const INITIAL_ROW_COUNT = 20;
const INITIAL_DRAW_BATCH_SIZE = 6;

interface RankingListProps {
  ranking: RankingEntry[];
  query: string;
}

export function RankingList({ ranking, query }: RankingListProps): ReactNode {
  const navigation = useNavigation();
  const { textScale } = useDesignTokens();
  const listRef = useRef<FlashListRef<RankingEntry>>(null);
  const isFiltered = query.trim() !== '';
  const podium = isFiltered || textScale > MAX_PODIUM_TEXT_SCALE ? [] : getPodium(ranking);
  const rows = isFiltered ? filterByQuery(ranking, query) : ranking.slice(podium.length);
  // FlashList estimates the position of every row before it shows the first.
  const listedRows = useProgressiveList(rows, INITIAL_ROW_COUNT);
  const studentCount = formatCount(ranking.length, 'student');

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  const openReport = ({ classId, student }: RankingEntry): void =>
    navigation.navigate('StudentReport', { classId, studentId: student.id, range: 'all-time' });

  return (
    <FlashList
      ref={listRef}
      data={listedRows}
      // By default the first screenful mounts two rows at a time, with a layout pass after each pair.
      overrideProps={{ initialDrawBatchSize: INITIAL_DRAW_BATCH_SIZE }}
      keyExtractor={({ student }) => student.id}
      // By default the list would follow a student whose rank changes.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      // On the web, any scroll event would blur the search field, including the one that a new query causes.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <RankingRow
          entry={item}
          rankDigitCount={String(ranking.length).length}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
          onPress={openReport}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <AppText color="textSecondary" aria-live="polite">
            {isFiltered ? `${rows.length} of ${studentCount}` : `${studentCount} by all-time points earned`}
          </AppText>
          <OfflineBanner />
          {podium.length > 0 && <Podium entries={podium} onPress={openReport} />}
        </View>
      }
      ListEmptyComponent={
        isFiltered ? (
          <EmptyState
            compact
            illustration="emptyStudents"
            title="No one found"
            message={`No nickname or class matches “${query.trim()}”. Check the spelling, or try fewer letters.`}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.md },
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
