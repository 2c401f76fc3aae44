import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FlatList, Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { EmptyState } from '@/components/common/EmptyState';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { useDesignTokens } from '@/context/AppearanceContext';
import { formatCount } from '@/domain/formatCount';
import { getPodium, type RankingEntry } from '@/domain/overallRanking';
import { filterByQuery } from '@/domain/search';
import { spacing } from '@/theme/spacing';

import { Podium } from './Podium';
import { RankingRow } from './RankingRow';

/** Above this text size, three names no longer fit side by side. */
const MAX_PODIUM_TEXT_SCALE = 1.4;

interface RankingListProps {
  ranking: RankingEntry[];
  query: string;
}

export function RankingList({ ranking, query }: RankingListProps): ReactNode {
  const navigation = useNavigation();
  const { textScale } = useDesignTokens();
  const isFiltered = query.trim() !== '';
  const podium = isFiltered || textScale > MAX_PODIUM_TEXT_SCALE ? [] : getPodium(ranking);
  const rows = isFiltered ? filterByQuery(ranking, query) : ranking.slice(podium.length);
  const studentCount = formatCount(ranking.length, 'student');

  const openReport = ({ classId, student }: RankingEntry): void =>
    navigation.navigate('StudentReport', { classId, studentId: student.id, range: 'all-time' });

  return (
    <>
      <View style={styles.summary}>
        <AppText color="textSecondary" aria-live="polite">
          {isFiltered ? `${rows.length} of ${studentCount}` : `${studentCount} by all-time points earned`}
        </AppText>
        <OfflineBanner />
      </View>
      <FlatList
        // Restarts at the top for each query, with only the first rows to render.
        key={query}
        data={rows}
        keyExtractor={({ student }) => student.id}
        windowSize={9}
        keyboardShouldPersistTaps="handled"
        // On the web, any scroll event would blur the search field.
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
        ListHeaderComponent={podium.length > 0 ? <Podium entries={podium} onPress={openReport} /> : null}
        ListHeaderComponentStyle={styles.podium}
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
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.md },
  summary: { gap: spacing.md, paddingBottom: spacing.sm },
  podium: { paddingBottom: spacing.md },
});
