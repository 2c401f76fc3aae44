import type { ReactNode } from 'react';

import { Button } from './Button';
import { ListRow, type ListRowProps } from './ListRow';

interface RestoreRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  onRestore: () => void;
}

/** A row for something archived or deleted. */
export function RestoreRow({ onRestore, ...rowProps }: RestoreRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      trailing={<Button variant="link" label="Restore" aria-label={`Restore ${rowProps.title}`} onPress={onRestore} />}
    />
  );
}
