import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Icon } from '@/components/common/Icon';
import { useDesignTokens } from '@/context/AppearanceContext';
import { getRewardName } from '@/domain/entityNames';
import type { Redemption } from '@/domain/types';
import { radius } from '@/theme/radius';

import { rowStyles, type EntryRowProps } from './entryRow';
import { EntrySummary } from './EntrySummary';
import { getEntryStudent } from './entryText';
import { RevokeControl } from './RevokeControl';

export function RedemptionRow(props: EntryRowProps & { redemption: Redemption }): ReactNode {
  const { classroom, actions, caption, compact, redemption } = props;
  const { colors } = useDesignTokens();
  const { nickname, avatarId } = getEntryStudent(classroom, redemption.studentId);
  const rewardName = getRewardName(classroom, redemption.rewardId);
  const { revoked, cost } = redemption;

  return (
    <View style={rowStyles.row}>
      <View style={rowStyles.body}>
        <View>
          <Avatar avatarId={avatarId} muted={revoked} />
          <View
            style={[
              styles.badge,
              { backgroundColor: revoked ? colors.surfaceMuted : colors.points, borderColor: colors.surface },
            ]}
          >
            <Icon name="gift" size={12} color={revoked ? 'outline' : 'onPoints'} />
          </View>
        </View>
        <EntrySummary
          subject={nickname}
          description={rewardName}
          caption={caption}
          captionEmphasis={revoked && compact ? 'Undone' : `Redeemed for ${cost}`}
          revoked={revoked}
        />
      </View>
      <RevokeControl
        kind="redemption"
        description={`${rewardName} for ${nickname}`}
        revoked={revoked}
        compact={compact}
        onPress={() => actions.revokeRedemption(redemption)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -4,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.pill,
  },
});
