import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { spacing } from '@/theme/spacing';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends TouchableProps {
  title: string;
  subtitle?: string;
  /** The current setting, shown before the chevron. */
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron of a row with `onPress`; `null` removes it. */
  trailing?: ReactNode;
  bold?: boolean;
  destructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  bold,
  destructive,
  style,
  ...touchableProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={destructive ? 'error' : 'primary'} />}
      <View style={styles.text}>
        <AppText bold={bold} color={destructive ? 'error' : 'text'}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {value && (
        <AppText color="textSecondary" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
    </>
  );

  if (!touchableProps.onPress) return <View style={[styles.row, style]}>{content}</View>;

  return (
    <Touchable
      aria-label={[title, value, subtitle].filter(Boolean).join(', ')}
      {...touchableProps}
      style={[styles.row, style]}
    >
      {content}
      {trailing === undefined && <Icon name="chevron-forward" size={18} color="outline" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.compact,
    minHeight: 56,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    // The enclosing card clips a focus ring that is drawn outside the row.
    outlineOffset: -3,
  },
  text: { flex: 1 },
  value: { maxWidth: '45%', marginRight: -spacing.xs },
});
