import type { ReactNode } from 'react';

import { Chip } from '@/components/common/Chip';
import { ChipGroup } from '@/components/common/ChipGroup';
import { Section } from '@/components/common/Section';
import type { Classroom } from '@/domain/types';

interface GroupPickerProps {
  classroom: Classroom;
  groupId: string | null;
  onChange: (groupId: string | null) => void;
}

export function GroupPicker({ classroom, groupId, onChange }: GroupPickerProps): ReactNode {
  if (classroom.groups.length === 0) return null;

  return (
    <Section title="Table group">
      <ChipGroup label="Table group">
        <Chip label="None" selected={groupId === null} onPress={() => onChange(null)} />
        {classroom.groups.map(({ id, name, colour }) => (
          <Chip key={id} label={name} accent={colour} selected={id === groupId} onPress={() => onChange(id)} />
        ))}
      </ChipGroup>
    </Section>
  );
}
