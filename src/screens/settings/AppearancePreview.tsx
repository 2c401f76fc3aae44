import type { ReactNode } from 'react';

import { Avatar } from '@/components/common/Avatar';
import { Badge } from '@/components/common/Badge';
import { IconTile } from '@/components/common/IconTile';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';

/** A sample student and behaviour, which show the effect of each setting. */
export function AppearancePreview(): ReactNode {
  return (
    <Section title="Preview">
      <ListGroup dividerInset={68}>
        <ListRow
          bold
          leading={<Avatar avatarId="fox-2" />}
          title="Ana"
          subtitle="Helped a friend today"
          trailing={<Badge label={12} />}
        />
        <ListRow
          bold
          leading={<IconTile name="heart" accent="pink" />}
          title="Kindness"
          trailing={<Badge label="+2" />}
        />
      </ListGroup>
    </Section>
  );
}
