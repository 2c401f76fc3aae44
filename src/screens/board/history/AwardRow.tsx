import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Touchable } from '@/components/common/Touchable';
import { getBehaviourName } from '@/domain/entityNames';
import type { AwardBatch } from '@/domain/types';
import { spacing } from '@/theme/spacing';

import { rowStyles, type EntryRowProps } from './entryRow';
import { EntrySummary } from './EntrySummary';
import { getBatchTitle, getEntryStudent } from './entryText';
import { RevokeControl } from './RevokeControl';

interface AwardRowProps extends EntryRowProps {
  batch: AwardBatch;
  studentId: string;
  /** Shows only the nickname, inside an expanded `BatchRow`. */
  nested?: boolean;
}

/** One student's award. Pressing it offers to move it to another student. */
export function AwardRow(props: AwardRowProps): ReactNode {
  const { classroom, actions, caption, compact, batch, studentId, nested } = props;
  const { nickname, avatarId } = getEntryStudent(classroom, studentId);
  const behaviourName = getBehaviourName(classroom, batch.behaviourId);
  const isRevoked = batch.revokedStudentIds.includes(studentId);
  const awardText = `+${batch.points} ${behaviourName}`;
  const fullCaption = [
    caption,
    (batch.scope !== 'student' || batch.studentIds.length > 1) && getBatchTitle(classroom, batch),
    isRevoked && compact && 'Taken back',
  ]
    .filter(Boolean)
    .join(' · ');
  const bodyStyle = [rowStyles.body, nested && styles.nested];

  const content = (
    <>
      <Avatar avatarId={avatarId} size={nested ? 28 : 40} muted={isRevoked} />
      {nested ? (
        <AppText color={isRevoked ? 'textSecondary' : 'text'} style={styles.nickname}>
          {nickname}
        </AppText>
      ) : (
        <EntrySummary
          subject={nickname}
          points={batch.points}
          description={behaviourName}
          caption={fullCaption}
          revoked={isRevoked}
        />
      )}
    </>
  );

  return (
    <View style={rowStyles.row}>
      {isRevoked ? (
        <View style={bodyStyle}>{content}</View>
      ) : (
        <Touchable
          aria-label={`${nickname} ${awardText}, ${caption}. Wrong student?`}
          onPress={() => actions.startReassignment(batch, studentId)}
          style={bodyStyle}
        >
          {content}
        </Touchable>
      )}
      <RevokeControl
        kind="award"
        description={`${awardText} from ${nickname}`}
        revoked={isRevoked}
        compact={compact}
        onPress={() => actions.revokeAwards(batch, [studentId])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  nested: { gap: spacing.sm, minHeight: 44, paddingVertical: 0 },
  nickname: { flex: 1 },
});
