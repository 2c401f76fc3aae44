import type { ReactNode } from 'react';

import { Banner } from '@/components/common/Banner';
import { findUnansweredQuestion, type Roster, type RosterOptions } from '@/domain/roster';

import { RosterQuestionCard } from './RosterQuestionCard';

interface RosterQuestionsProps {
  roster: Roster;
  onAnswer: (answer: RosterOptions) => void;
}

/** The choices that change how this list is read. Renders nothing for a list that can only be read one way. */
export function RosterQuestions({ roster, onAnswer }: RosterQuestionsProps): ReactNode {
  const { questions, isUnconfirmed } = roster;
  const unansweredQuestion = findUnansweredQuestion(roster);

  return (
    <>
      {questions.column && (
        <RosterQuestionCard
          title="Which column has the first names?"
          question={questions.column}
          onAnswer={(column) => onAnswer({ column })}
        />
      )}
      {questions.wordGrouping && unansweredQuestion !== 'column' && (
        <RosterQuestionCard
          title="Where does each name end?"
          question={questions.wordGrouping}
          onAnswer={(wordGrouping) => onAnswer({ wordGrouping })}
        />
      )}
      {questions.nameOrder && (!unansweredQuestion || unansweredQuestion === 'nameOrder') && (
        <RosterQuestionCard
          title="Which are the first names?"
          question={questions.nameOrder}
          onAnswer={(nameOrder) => onAnswer({ nameOrder })}
        />
      )}
      {isUnconfirmed && !unansweredQuestion && (
        <Banner
          icon="eye-outline"
          title="Check that these are first names"
          message="The class will see them. Tap a name to change it."
        />
      )}
    </>
  );
}
