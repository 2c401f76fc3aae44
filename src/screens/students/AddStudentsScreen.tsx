import { useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { FieldError } from '@/components/common/FieldError';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { getCapacityError } from '@/domain/capacity';
import { formatCount } from '@/domain/formatCount';
import { findUnansweredQuestion, parseRoster, type RosterOptions } from '@/domain/roster';
import { assignAvatars, buildStudentDrafts, type DraftEdits } from '@/domain/studentDrafts';
import { getActiveStudents } from '@/domain/students';
import type { OperationInput } from '@/domain/types';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useEnqueueOperations } from '@/hooks/useEnqueueOperations';
import { useGoBack } from '@/hooks/useGoBack';
import type { ClassroomScreenProps } from '@/navigation/routes';
import { createId } from '@/services/ids';

import { RosterField } from './RosterField';
import { RosterPreview } from './RosterPreview';
import { RosterQuestions } from './RosterQuestions';
import { SkippedLines } from './SkippedLines';

/** More than a class holds, so that a list just over the limit can be trimmed here, but not a whole school's. */
const MAX_PREVIEW_COUNT = 100;

export function AddStudentsScreen({ classroom }: ClassroomScreenProps<'AddStudents'>): ReactNode {
  const goBack = useGoBack();
  const enqueueOperations = useEnqueueOperations();
  const [text, setText] = useState('');
  const [options, setOptions] = useState<RosterOptions>({});
  const [edits, setEdits] = useState<DraftEdits>({});
  const { discardDialog, allowLeaving } = useDiscardConfirmation(text.trim() !== '');

  const students = getActiveStudents(classroom);
  const roster = parseRoster(text, options);
  const allDrafts = buildStudentDrafts(roster.names, edits, students);
  const drafts = assignAvatars(allDrafts.slice(0, MAX_PREVIEW_COUNT), students);
  const invalidDraft = drafts.find((draft) => draft.issue?.type === 'invalid');
  const hasUnansweredQuestion = findUnansweredQuestion(roster) !== undefined;
  const error =
    (hasUnansweredQuestion ? 'Answer the question under your list to continue.' : undefined) ??
    getCapacityError(classroom, 'students', Math.max(1, allDrafts.length)) ??
    (invalidDraft && `Rename or remove “${invalidDraft.nickname}” to continue.`);

  const changeText = (nextText: string): void => {
    setText(nextText);
    // The answers about one list must not be applied to another that is pasted over it.
    if (nextText.split('\n')[0] !== text.split('\n')[0]) setOptions({});
    if (nextText.trim() === '') setEdits({});
  };

  const addStudents = (): void => {
    enqueueOperations(
      ...drafts.map(({ nickname, avatarId }): OperationInput => ({
        type: 'create_student',
        classId: classroom.id,
        studentId: createId(),
        nickname,
        avatarId,
      })),
    );
    // The screen stays tappable while it slides away, and must not add the list again.
    changeText('');
    allowLeaving();
    goBack();
  };

  return (
    <Screen
      header={<ScreenHeader title="Add students" subtitle={classroom.name} dismissal="close" />}
      footer={
        <>
          {error && <FieldError message={error} />}
          <Button
            label={
              allDrafts.length === 0 || hasUnansweredQuestion
                ? 'Add students'
                : `Add ${formatCount(allDrafts.length, 'student')}`
            }
            disabled={drafts.length === 0 || Boolean(error)}
            onPress={addStudents}
          />
        </>
      }
    >
      <RosterField text={text} error={roster.error} onChange={changeText} />
      <RosterQuestions roster={roster} onAnswer={(answer) => setOptions({ ...options, ...answer })} />
      {roster.names.length > 0 && !hasUnansweredQuestion && (
        <>
          <SkippedLines lines={roster.skippedLines} />
          <RosterPreview
            drafts={drafts}
            totalCount={allDrafts.length}
            removedCount={roster.names.length - allDrafts.length}
            edits={edits}
            onChange={setEdits}
          />
        </>
      )}
      {text === '' && (
        <EmptyState
          compact
          illustration="emptyStudents"
          title="Who’s in your class?"
          message="Everyone gets a woodland creature. You can check each name before it’s added."
        />
      )}
      {discardDialog}
    </Screen>
  );
}
