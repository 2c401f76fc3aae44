import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import { useDesignTokens } from '@/context/AppearanceContext';
import type { DraftIssue, StudentDraft } from '@/domain/studentDrafts';
import { spacing } from '@/theme/spacing';

interface StudentDraftRowProps {
  draft: StudentDraft & { avatarId: string };
  onRename: () => void;
  /** Receives a new nickname, or null to remove the student. */
  onEdit: (nickname: string | null) => void;
}

function describeIssue(issue: DraftIssue, nickname: string): string {
  switch (issue.type) {
    case 'invalid':
      return issue.message;
    case 'duplicate':
      return `There’s another ${nickname}`;
    case 'doubleName':
      return `Known as ${issue.fullNickname}?`;
    case 'unsplitName':
      return 'This may include a surname';
    case 'severalStudents':
      return 'If this is two students, give each a line';
    case 'initialOnly':
      return 'This is only an initial';
    case 'misencoded':
      return 'A letter didn’t paste properly';
  }
}

export function StudentDraftRow({ draft, onRename, onEdit }: StudentDraftRowProps): ReactNode {
  const { colors } = useDesignTokens();
  const { nickname, omittedText, avatarId, issue } = draft;
  const isInvalid = issue?.type === 'invalid';
  const issueText = issue && describeIssue(issue, nickname);

  return (
    <View style={[styles.row, issue && { backgroundColor: colors[isInvalid ? 'errorContainer' : 'pointsContainer'] }]}>
      <Touchable
        aria-label={[`Rename ${nickname}`, issueText].filter(Boolean).join(', ')}
        onPress={onRename}
        style={styles.student}
      >
        <Avatar avatarId={avatarId} />
        <View style={styles.text}>
          <AppText numberOfLines={2}>
            <AppText bold>{nickname}</AppText>{' '}
            <AppText color="textSecondary" style={styles.omitted}>
              {omittedText}
            </AppText>
          </AppText>
          {issueText && (
            <AppText variant="caption" color={isInvalid ? 'error' : 'onPointsContainer'}>
              {issueText}
            </AppText>
          )}
        </View>
        {issue && issue.type !== 'doubleName' && (
          <AppText bold color="primary">
            Rename
          </AppText>
        )}
      </Touchable>
      {issue?.type === 'doubleName' && (
        <Button
          variant="link"
          label="Keep"
          aria-label={`Keep ${issue.fullNickname}`}
          onPress={() => onEdit(issue.fullNickname)}
        />
      )}
      <IconButton
        icon="close"
        iconSize={20}
        color="textSecondary"
        label={`Remove ${nickname}`}
        onPress={() => onEdit(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  student: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.compact,
    minHeight: 60,
    paddingLeft: spacing.compact,
    paddingVertical: spacing.sm,
    outlineOffset: -3,
  },
  text: { flex: 1 },
  omitted: { textDecorationLine: 'line-through' },
});
