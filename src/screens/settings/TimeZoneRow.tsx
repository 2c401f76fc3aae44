import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CheckMark } from '@/components/common/CheckMark';
import { ListRow } from '@/components/common/ListRow';
import { useDesignTokens } from '@/context/AppearanceContext';
import { formatTime } from '@/domain/dates';
import { findSupportedName, type TimeZoneOption } from '@/domain/timeZones';
import { useClockValue } from '@/hooks/useClockValue';

interface TimeZoneRowProps {
  option: TimeZoneOption;
  selected: boolean;
  isDeviceTimeZone: boolean;
  onSelect: (timeZone: string) => void;
}

export function TimeZoneRow({ option, selected, isDeviceTimeZone, onSelect }: TimeZoneRowProps): ReactNode {
  const { colors } = useDesignTokens();
  const minuteStart = useClockValue((now) => now - (now % millisecondsInMinute));
  const timeZone = findSupportedName(option);
  if (!timeZone) return null;

  return (
    <ListRow
      role="radio"
      aria-checked={selected}
      bold={selected}
      leading={<CheckMark checked={selected} />}
      title={isDeviceTimeZone ? `${option.city} (this device)` : option.city}
      subtitle={option.description}
      value={formatTime(minuteStart, timeZone)}
      trailing={null}
      onPress={() => onSelect(timeZone)}
      style={[styles.row, { borderColor: colors.border }]}
    />
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1 },
});
