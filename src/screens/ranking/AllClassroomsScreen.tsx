import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { TabHeader } from '@/components/common/TabHeader';
import { TextField } from '@/components/common/TextField';
import { spacing } from '@/theme/spacing';

import { RankingList } from './RankingList';
import { useOverallRanking } from './useOverallRanking';

export function AllClassroomsScreen(): ReactNode {
  const navigation = useNavigation();
  const ranking = useOverallRanking();
  // Null while the search field is closed.
  const [query, setQuery] = useState<string | null>(null);

  if (ranking.length === 0) {
    return (
      <Screen header={<TabHeader title="All classrooms" />}>
        <EmptyState
          illustration="emptyStudents"
          title="No students yet"
          message="Add students to a class, and everyone you teach will appear here with the points they have earned."
        >
          <Button label="Go to Classes" onPress={() => navigation.navigate('Tabs', { screen: 'Classes' })} />
        </EmptyState>
      </Screen>
    );
  }

  const searchButton = (
    <IconButton
      icon={query === null ? 'search' : 'close'}
      label={query === null ? 'Search' : 'Close search'}
      color="primary"
      fill="primaryContainer"
      onPress={() => setQuery(query === null ? '' : null)}
    />
  );

  return (
    <Screen
      scrollable={false}
      header={<TabHeader title="All classrooms" action={searchButton} />}
      contentStyle={styles.content}
    >
      {query !== null && (
        <TextField
          autoFocus
          hideLabel
          label="Search by nickname or class"
          placeholder="Nickname or class"
          icon="search"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          value={query}
          onChangeText={setQuery}
        />
      )}
      <RankingList ranking={ranking} query={query ?? ''} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingTop: 0, paddingBottom: 0 },
});
