import type { ReactNode } from 'react';

import { Chip } from '@/components/common/Chip';
import { ChipGroup } from '@/components/common/ChipGroup';
import { Section } from '@/components/common/Section';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import type { Roster, RosterOptions } from '@/domain/roster';

const NAME_ORDERS = [
  { value: 'firstName', label: 'First name first' },
  { value: 'surname', label: 'Surname first' },
];

interface RosterQuestionsProps {
  roster: Roster;
  onAnswer: (answer: RosterOptions) => void;
}

/** The choices that change how this list is read. Renders nothing for a list that can only be read one way. */
export function RosterQuestions({ roster, onAnswer }: RosterQuestionsProps): ReactNode {
  const choices = [...roster.columns, { index: 'all' as const, label: 'All of them' }];

  return (
    <>
      {roster.columns.length > 1 && (
        <Section title="Which column has the first names?">
          <ChipGroup label="Column with the first names">
            {choices.map(({ index, label }) => (
              <Chip
                key={index}
                label={label}
                selected={index === roster.column && !roster.isColumnAmbiguous}
                onPress={() => onAnswer({ column: index })}
              />
            ))}
          </ChipGroup>
        </Section>
      )}
      {roster.dependsOnNameOrder && (
        <SegmentedControl
          label="Order of the names"
          options={NAME_ORDERS}
          value={roster.isSurnameFirst ? 'surname' : 'firstName'}
          onChange={(order) => onAnswer({ isSurnameFirst: order === 'surname' })}
        />
      )}
    </>
  );
}
