import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Tag } from '@/components/common/Tag';
import { Touchable } from '@/components/common/Touchable';
import { useDesignTokens } from '@/context/AppearanceContext';
import { getUnrevokedStudentIds } from '@/domain/awards';
import { getBehaviourName } from '@/domain/entityNames';
import { formatCount } from '@/domain/formatCount';
import type { AwardBatch } from '@/domain/types';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

import { AwardRow } from './AwardRow';
import { rowStyles, type EntryRowProps } from './entryRow';
import { EntrySummary } from './EntrySummary';
import { getBatchTitle } from './entryText';

const PREVIEW_COUNT = 3;
/** A batch of up to this many students is listed in full. */
const MAX_UNABRIDGED_COUNT = 6;

type BatchRowProps = EntryRowProps & { batch: AwardBatch };

function BatchMembers(props: BatchRowProps): ReactNode {
  const { batch, actions } = props;
  const { colors } = useDesignTokens();
  const [showsAll, setShowsAll] = useState(batch.studentIds.length <= MAX_UNABRIDGED_COUNT);
  const unrevokedStudentIds = getUnrevokedStudentIds(batch);

  return (
    <View style={[styles.members, { backgroundColor: colors.background }]}>
      {batch.studentIds.slice(0, showsAll ? undefined : PREVIEW_COUNT).map((studentId) => (
        <AwardRow key={studentId} {...props} nested studentId={studentId} />
      ))}
      <View style={styles.buttons}>
        {!showsAll && (
          <Button
            variant="link"
            label={`Show ${batch.studentIds.length - PREVIEW_COUNT} more`}
            onPress={() => setShowsAll(true)}
            style={styles.showMore}
          />
        )}
        {unrevokedStudentIds.length > 0 && (
          <Button
            small
            variant="tonal"
            icon="arrow-undo-outline"
            label="Take back all"
            onPress={() => actions.revokeAwards(batch, unrevokedStudentIds)}
          />
        )}
      </View>
    </View>
  );
}

/** An award to several students, which expands into a row for each. */
export function BatchRow(props: BatchRowProps): ReactNode {
  const { classroom, batch, caption, compact } = props;
  const { colors } = useDesignTokens();
  const [isExpanded, setIsExpanded] = useState(false);
  const title = getBatchTitle(classroom, batch);
  const behaviourName = getBehaviourName(classroom, batch.behaviourId);
  const revokedCount = batch.revokedStudentIds.length;
  const isRevoked = revokedCount === batch.studentIds.length;
  const fullCaption = [
    caption,
    batch.scope !== 'student' && revokedCount === 0 && formatCount(batch.studentIds.length, 'student'),
    revokedCount > 0 && (compact || !isRevoked) && `${revokedCount} taken back`,
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <View>
      <View style={rowStyles.row}>
        <Touchable
          aria-label={`${title} +${batch.points} ${behaviourName}, ${isRevoked ? 'taken back' : fullCaption}`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={rowStyles.body}
        >
          <View style={[styles.icon, { backgroundColor: isRevoked ? colors.surfaceMuted : colors.primaryContainer }]}>
            <Icon name="people" size={20} color={isRevoked ? 'outline' : 'primary'} />
          </View>
          <EntrySummary
            subject={title}
            points={batch.points}
            description={behaviourName}
            caption={fullCaption}
            revoked={isRevoked}
          />
          {isRevoked && !compact ? (
            <Tag label="Taken back" />
          ) : (
            <View style={compact && styles.compactChevron}>
              <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="outline" />
            </View>
          )}
        </Touchable>
      </View>
      {isExpanded && <BatchMembers {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  compactChevron: { marginRight: spacing.compact },
  members: {
    marginHorizontal: -spacing.xs,
    marginBottom: spacing.sm,
    padding: spacing.sm,
    paddingTop: spacing.xs,
    borderRadius: radius.md,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: spacing.sm },
  showMore: { marginRight: 'auto' },
});
