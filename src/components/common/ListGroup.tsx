import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useDesignTokens } from '@/context/AppearanceContext';

import { Card } from './Card';

interface ListGroupProps extends Pick<ViewProps, 'role' | 'aria-label' | 'children'> {
  /** Where the dividers start: the default suits rows with an icon, and 68 suits rows with an avatar. */
  dividerInset?: number;
}

/** A card of rows with a divider between each two. */
export function ListGroup({ dividerInset = 52, children, ...viewProps }: ListGroupProps): ReactNode {
  const { colors } = useDesignTokens();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card {...viewProps} style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={[styles.divider, { marginLeft: dividerInset, backgroundColor: colors.border }]} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  divider: { height: 1 },
});
