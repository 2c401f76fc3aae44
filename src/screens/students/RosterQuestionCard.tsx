import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { CheckMark } from '@/components/common/CheckMark';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import type { RosterQuestion } from '@/domain/rosterParsing/questions';

const CHOICE_DESCRIPTIONS: Partial<Record<string | number, string>> = {
  all: 'Every column holds students',
  wholeCell: 'One student’s full name',
  singleWords: 'First names only',
  wordPairs: 'First names with surnames',
  firstNameFirst: 'First name first',
  surnameFirst: 'Surname first',
};

interface RosterQuestionCardProps<Value> {
  title: string;
  question: RosterQuestion<Value>;
  onAnswer: (value: Value) => void;
}

/** A question's choices. An answer that was inferred takes one row, which opens them. */
export function RosterQuestionCard<Value extends string | number>({
  title,
  question: { choices, answer },
  onAnswer,
}: RosterQuestionCardProps<Value>): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const answeredChoice = choices.find(({ value }) => value === answer);

  const selectChoice = (value: Value): void => {
    setIsExpanded(true);
    onAnswer(value);
  };

  if (answeredChoice && !isExpanded) {
    const summary = CHOICE_DESCRIPTIONS[answeredChoice.value] ?? `Column: ${answeredChoice.label}`;
    return (
      <ListGroup>
        <ListRow
          icon="swap-horizontal"
          aria-label={`${summary}, Change`}
          title={summary}
          trailing={
            <AppText bold color="primary">
              Change
            </AppText>
          }
          onPress={() => setIsExpanded(true)}
        />
      </ListGroup>
    );
  }

  return (
    <Section title={title}>
      <ListGroup role="radiogroup" aria-label={title}>
        {choices.map(({ value, label }) => (
          <ListRow
            key={value}
            bold
            role="radio"
            aria-checked={value === answer}
            leading={<CheckMark checked={value === answer} />}
            title={label}
            subtitle={CHOICE_DESCRIPTIONS[value]}
            trailing={null}
            onPress={() => selectChoice(value)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
