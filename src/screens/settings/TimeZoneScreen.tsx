import { compact, uniq } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { TextField } from '@/components/common/TextField';
import { findTimeZoneOption, searchTimeZones } from '@/domain/timeZones';
import { useEnqueueOperations } from '@/hooks/useEnqueueOperations';
import { useTeacher } from '@/hooks/useTeacher';
import type { ScreenProps } from '@/navigation/routes';
import { getDeviceTimeZone } from '@/services/deviceTimeZone';

import { TimeZoneRow } from './TimeZoneRow';

export function TimeZoneScreen({ navigation }: ScreenProps<'TimeZone'>): ReactNode {
  const enqueueOperations = useEnqueueOperations();
  const [query, setQuery] = useState('');
  const selectedOption = findTimeZoneOption(useTeacher().timeZone);
  const deviceOption = findTimeZoneOption(getDeviceTimeZone());
  const pinnedOptions = query.trim() ? [] : compact([selectedOption, deviceOption]);
  const options = uniq([...pinnedOptions, ...searchTimeZones(query)]);

  function saveTimeZone(timeZone: string): void {
    enqueueOperations({ type: 'update_teacher', timeZone });
    navigation.goBack();
  }

  return (
    <Screen scrollable={false} header={<ScreenHeader title="Time zone" />}>
      <TextField
        hideLabel
        label="Search time zones"
        placeholder="Search for a city or country"
        icon="search-outline"
        autoCorrect={false}
        enterKeyHint="search"
        value={query}
        onChangeText={setQuery}
      />
      <AppText variant="caption" color="textSecondary">
        Attendance clears at midnight in this time zone.
      </AppText>
      {options.length === 0 ? (
        <EmptyState compact illustration="emptyHistory" title="No match" message="Try your country, or its capital." />
      ) : (
        <Card style={styles.card}>
          <FlatList
            // Restarts at the top for each query.
            key={query}
            role="radiogroup"
            aria-label="Time zone"
            data={options}
            keyExtractor={(option) => option.name}
            keyboardShouldPersistTaps="handled"
            renderItem={({ item }) => (
              <TimeZoneRow
                option={item}
                selected={item === selectedOption}
                isDeviceTimeZone={item === deviceOption}
                onSelect={saveTimeZone}
              />
            )}
          />
        </Card>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, overflow: 'hidden' },
});
