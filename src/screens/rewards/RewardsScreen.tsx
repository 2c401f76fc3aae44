import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Grid } from '@/components/common/Grid';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useDesignTokens } from '@/context/AppearanceContext';
import { getOfferedRewards } from '@/domain/rewards';
import { getActiveStudents } from '@/domain/students';
import type { Reward } from '@/domain/types';
import { useContentWidth } from '@/hooks/useContentWidth';
import type { ClassroomScreenProps } from '@/navigation/routes';

import { ArchivedRewards } from './ArchivedRewards';
import { RedeemingStudentCard } from './RedeemingStudentCard';
import { RedeemSheet } from './RedeemSheet';
import { RewardCard } from './RewardCard';
import { RewardFormSheet } from './RewardFormSheet';
import { RewardSuggestions } from './RewardSuggestions';
import { useRedeemReward } from './useRedeemReward';

const MIN_CARD_WIDTH = 160;
const MAX_COLUMN_COUNT = 4;

type OpenSheet = { type: 'form'; reward?: Reward } | { type: 'redeem'; rewardId: string };

/** With the route's `studentId`, every reward is redeemed for that student. */
export function RewardsScreen({ classroom, route }: ClassroomScreenProps<'Rewards'>): ReactNode {
  const { textScale } = useDesignTokens();
  const fittingColumnCount = Math.floor(useContentWidth('wide') / (MIN_CARD_WIDTH * textScale));
  const rewards = getOfferedRewards(classroom);
  // A class without rewards starts out editing, so that the suggestions stay while the first ones are added.
  const [isEditing, setIsEditing] = useState(rewards.length === 0);
  const [sheet, setSheet] = useState<OpenSheet>();
  const { redeemReward, latestRedemption } = useRedeemReward(classroom);
  const students = getActiveStudents(classroom);
  const student = students.find(({ id }) => id === route.params.studentId);
  const redeemedReward = sheet?.type === 'redeem' && rewards.find(({ id }) => id === sheet.rewardId);
  const closeSheet = (): void => setSheet(undefined);

  const editButton = rewards.length > 0 && (
    <Button variant="link" label={isEditing ? 'Done' : 'Edit'} onPress={() => setIsEditing(!isEditing)} />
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
          compact
          illustration="emptyRewards"
          title="No rewards yet"
          message="Students spend their points on rewards that you choose. Spending never lowers their rank."
        />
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
          <RewardSuggestions classroom={classroom} />
          <ArchivedRewards classroom={classroom} />
        </>
      )}
      {sheet?.type === 'form' && <RewardFormSheet classroom={classroom} reward={sheet.reward} onClose={closeSheet} />}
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
