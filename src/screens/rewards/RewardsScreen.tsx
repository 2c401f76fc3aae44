import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Grid } from '@/components/common/Grid';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useDesignTokens } from '@/context/AppearanceContext';
import { getOfferedRewards, getRewardSuggestions } from '@/domain/rewards';
import { getActiveStudents } from '@/domain/students';
import type { Reward } from '@/domain/types';
import { useContentWidth } from '@/hooks/useContentWidth';
import type { ClassroomScreenProps } from '@/navigation/routes';

import { ArchivedRewards } from './ArchivedRewards';
import { RedeemingStudentCard } from './RedeemingStudentCard';
import { RedeemSheet } from './RedeemSheet';
import { RewardCard } from './RewardCard';
import { RewardFormSheet } from './RewardFormSheet';
import { RewardSuggestionsSheet } from './RewardSuggestionsSheet';
import { useRedeemReward } from './useRedeemReward';

const MIN_CARD_WIDTH = 160;
const MAX_COLUMN_COUNT = 4;

type OpenSheet = { type: 'form'; reward?: Reward } | { type: 'redeem'; rewardId: string } | { type: 'suggestions' };

/** With the route's `studentId`, every reward is redeemed for that student. */
export function RewardsScreen({ classroom, route }: ClassroomScreenProps<'Rewards'>): ReactNode {
  const { textScale } = useDesignTokens();
  const fittingColumnCount = Math.floor(useContentWidth('wide') / (MIN_CARD_WIDTH * textScale));
  const rewards = getOfferedRewards(classroom);
  const [isEditing, setIsEditing] = useState(false);
  const [sheet, setSheet] = useState<OpenSheet>();
  const { redeemReward, latestRedemption } = useRedeemReward(classroom);
  const students = getActiveStudents(classroom);
  const student = students.find(({ id }) => id === route.params.studentId);
  const redeemedReward = sheet?.type === 'redeem' && rewards.find(({ id }) => id === sheet.rewardId);
  const closeSheet = (): void => setSheet(undefined);

  const editButton = rewards.length > 0 && (
    <Button variant="link" label={isEditing ? 'Done' : 'Edit'} onPress={() => setIsEditing(!isEditing)} />
  );

  const suggestionsButton = getRewardSuggestions(classroom).length > 0 && (
    <Button
      variant={rewards.length === 0 ? 'primary' : 'tonal'}
      icon="bulb-outline"
      label="Choose from ideas"
      onPress={() => setSheet({ type: 'suggestions' })}
    />
  );

  return (
    <Screen
      width="wide"
      header={<ScreenHeader title="Rewards" subtitle={classroom.name} action={editButton} />}
      footer={
        <>
          {latestRedemption && (
            <Banner
              icon="gift-outline"
              title={latestRedemption.message}
              action={{ label: 'Undo', onPress: latestRedemption.revoke }}
            />
          )}
          <Button variant="outline" icon="add" label="Add reward" onPress={() => setSheet({ type: 'form' })} />
        </>
      }
    >
      <OfflineBanner />
      {student && <RedeemingStudentCard student={student} />}
      {rewards.length === 0 ? (
        <EmptyState
          illustration="emptyRewards"
          title="No rewards yet"
          message="Students spend their points on rewards that you choose. What they’ve earned stays the same."
        >
          {suggestionsButton}
        </EmptyState>
      ) : (
        <Grid columnCount={Math.max(1, Math.min(fittingColumnCount, MAX_COLUMN_COUNT))}>
          {rewards.map((reward) => (
            <RewardCard
              key={reward.id}
              reward={reward}
              students={students}
              student={student}
              action={isEditing ? 'Edit' : 'Redeem'}
              onPress={() => setSheet(isEditing ? { type: 'form', reward } : { type: 'redeem', rewardId: reward.id })}
            />
          ))}
        </Grid>
      )}
      {(isEditing || rewards.length === 0) && (
        <>
          {rewards.length > 0 && suggestionsButton}
          <ArchivedRewards classroom={classroom} />
        </>
      )}
      {sheet?.type === 'form' && <RewardFormSheet classroom={classroom} reward={sheet.reward} onClose={closeSheet} />}
      {sheet?.type === 'suggestions' && <RewardSuggestionsSheet classroom={classroom} onClose={closeSheet} />}
      {redeemedReward && (
        <RedeemSheet
          reward={redeemedReward}
          students={students}
          student={student}
          onRedeem={(recipients) => redeemReward(redeemedReward, recipients)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
