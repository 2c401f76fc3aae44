import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { Grid } from '@/components/common/Grid';
import { IconTile } from '@/components/common/IconTile';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { getCatalogueIcon } from '@/constants/icons';
import { useDesignTokens } from '@/context/AppearanceContext';
import { getAwardableBehaviours } from '@/domain/awards';
import { formatCount } from '@/domain/formatCount';
import type { Behaviour } from '@/domain/types';
import { spacing } from '@/theme/spacing';

import { BoardHeader } from './bars/BoardHeader';
import type { BoardController } from './useBoardController';
import type { BoardLayout } from './useBoardLayout';

function BehaviourPreview({ behaviour }: { behaviour: Behaviour }): ReactNode {
  const icon = getCatalogueIcon(behaviour.icon);

  return (
    <Card style={styles.card}>
      <IconTile name={icon.name} accent={icon.accent} size={44} />
      <AppText bold variant="caption" align="center" style={styles.name}>
        {`${behaviour.name} `}
        <AppText variant="caption" color="onPointsContainer">{`+${behaviour.points}`}</AppText>
      </AppText>
    </Card>
  );
}

/** The board of a class without students. */
export function EmptyBoard({ board, layout }: { board: BoardController; layout: BoardLayout }): ReactNode {
  const navigation = useNavigation();
  const { textScale } = useDesignTokens();
  const { id: classId, name } = board.classroom;
  const behaviours = getAwardableBehaviours(board.classroom);
  const hasBehaviours = behaviours.length > 0;

  return (
    <Screen
      header={<BoardHeader board={board} layout={layout} />}
      footer={
        <Button
          label="Add students"
          icon="person-add-outline"
          onPress={() => navigation.navigate('AddStudents', { classId })}
        />
      }
    >
      <OfflineBanner />
      <EmptyState
        illustration="emptyStudents"
        title={`Add students to ${name}`}
        message="Paste your class list or type first names. Everyone gets a woodland creature."
      />
      <Section
        title={hasBehaviours ? `${formatCount(behaviours.length, 'behaviour')} ready to award` : 'No behaviours yet'}
        action={
          <Button
            variant="link"
            label={hasBehaviours ? 'Edit' : 'Add'}
            aria-label={hasBehaviours ? 'Edit behaviours' : 'Add behaviours'}
            onPress={() => navigation.navigate('Behaviours', { classId })}
          />
        }
      >
        <Grid columnCount={textScale > 1.3 ? 2 : 3}>
          {behaviours.map((behaviour) => (
            <BehaviourPreview key={behaviour.id} behaviour={behaviour} />
          ))}
        </Grid>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xs, paddingVertical: 10 },
  name: { alignSelf: 'stretch' },
});
