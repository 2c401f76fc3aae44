import type { ReactNode } from 'react';

import { Chip } from '@/components/common/Chip';
import { ChipGroup } from '@/components/common/ChipGroup';
import { FormSheet } from '@/components/common/FormSheet';
import { NICKNAME_SCHEMA } from '@/domain/classroomSchemas';
import type { StudentDraft } from '@/domain/studentDrafts';

import { NicknameField } from './NicknameField';

interface DraftNicknameSheetProps {
  draft: StudentDraft;
  onSubmit: (nickname: string) => void;
  onClose: () => void;
}

export function DraftNicknameSheet({ draft, onSubmit, onClose }: DraftNicknameSheetProps): ReactNode {
  return (
    <FormSheet
      title="Rename student"
      subtitle="The class will see this name, so leave out surnames."
      initialValues={{ nickname: draft.nickname }}
      schema={NICKNAME_SCHEMA}
      submitLabel="Done"
      onSubmit={({ nickname }) => onSubmit(nickname)}
      onClose={onClose}
    >
      {({ values, setFieldValue }) => (
        <>
          <NicknameField isOnlyField />
          {draft.suggestions.length > 0 && (
            <ChipGroup label="Suggested nicknames">
              {draft.suggestions.map((suggestion) => (
                <Chip
                  key={suggestion}
                  label={suggestion}
                  selected={suggestion === values.nickname}
                  onPress={() => setFieldValue('nickname', suggestion)}
                />
              ))}
            </ChipGroup>
          )}
        </>
      )}
    </FormSheet>
  );
}
