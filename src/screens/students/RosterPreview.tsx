import { isNull, omitBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ListGroup } from '@/components/common/ListGroup';
import { Section } from '@/components/common/Section';
import { formatCount } from '@/domain/formatCount';
import type { DraftEdits, StudentDraft } from '@/domain/studentDrafts';

import { DraftNicknameSheet } from './DraftNicknameSheet';
import { StudentDraftRow } from './StudentDraftRow';

interface RosterPreviewProps {
  drafts: (StudentDraft & { avatarId: string })[];
  /** Includes the students of a very long list that `drafts` leaves out. */
  totalCount: number;
  removedCount: number;
  edits: DraftEdits;
  onChange: (edits: DraftEdits) => void;
}

export function RosterPreview({ drafts, totalCount, removedCount, edits, onChange }: RosterPreviewProps): ReactNode {
  const [renamedDraft, setRenamedDraft] = useState<StudentDraft>();
  const issueCount = drafts.filter((draft) => draft.issue).length;
  const repeatedDrafts = drafts.filter(({ issue }) => issue?.type === 'duplicate' && issue.isInClassroom);

  const editDrafts = (targets: StudentDraft[], nickname: string | null): void =>
    onChange({ ...edits, ...Object.fromEntries(targets.map(({ key }) => [key, nickname])) });

  return (
    <Section
      title="Preview"
      detail={`${formatCount(totalCount, 'student')} · ${issueCount > 0 ? `${issueCount} to check` : 'tap to rename'}`}
    >
      {repeatedDrafts.length > 1 && (
        <Banner
          tone="warning"
          icon="copy-outline"
          title={`${repeatedDrafts.length} names are already in this class`}
          action={{ label: 'Leave out', onPress: () => editDrafts(repeatedDrafts, null) }}
        />
      )}
      {drafts.length > 0 && (
        <ListGroup dividerInset={64}>
          {drafts.map((draft) => (
            <StudentDraftRow
              key={draft.key}
              draft={draft}
              onRename={() => setRenamedDraft(draft)}
              onEdit={(nickname) => editDrafts([draft], nickname)}
            />
          ))}
        </ListGroup>
      )}
      {removedCount > 0 && (
        <Button
          variant="link"
          icon="arrow-undo-outline"
          label={`Put back ${formatCount(removedCount, 'removed name')}`}
          onPress={() => onChange(omitBy(edits, isNull))}
        />
      )}
      {renamedDraft && (
        <DraftNicknameSheet
          draft={renamedDraft}
          onSubmit={(nickname) => editDrafts([renamedDraft], nickname)}
          onClose={() => setRenamedDraft(undefined)}
        />
      )}
    </Section>
  );
}
