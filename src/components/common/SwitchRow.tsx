import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Switch } from 'react-native-paper';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the touch target. Screen readers and the keyboard reach only the switch. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)}>
      <ListRow
        {...rowProps}
        trailing={<Switch accessibilityLabel={rowProps.title} value={value} onValueChange={onChange} />}
      />
    </Pressable>
  );
}
