import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { isOwner } from '@/domain/membership';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useTeacher } from '@/hooks/useTeacher';
import type { ClassroomScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme/spacing';

import { EmbedCard } from './EmbedCard';
import { LinkCard } from './LinkCard';
import { OpacityCard } from './OpacityCard';
import { RegenerateLinkDialog } from './RegenerateLinkDialog';
import { useCopyText } from './useCopyText';
import { useDisplayLink } from './useDisplayLink';

export function LiveDisplayScreen({ classroom }: ClassroomScreenProps<'LiveDisplay'>): ReactNode {
  const teacher = useTeacher();
  const isWideLayout = useIsWideLayout();
  const copyText = useCopyText();
  const { url, regenerateLink } = useDisplayLink(classroom);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <Screen
      width={isWideLayout ? 'wide' : 'regular'}
      header={<ScreenHeader title="Live display" subtitle={classroom.name} />}
      footer={
        url && (
          <Button
            icon="copy-outline"
            label="Copy link"
            onPress={() => copyText(url, 'Link copied')}
            style={isWideLayout && styles.linkColumn}
          />
        )
      }
    >
      <OfflineBanner />
      <View style={[styles.sections, isWideLayout && styles.row]}>
        <View style={isWideLayout && styles.previewColumn}>
          <OpacityCard classroom={classroom} />
        </View>
        <View style={[styles.sections, isWideLayout && styles.linkColumn]}>
          {url ? (
            <>
              <Section title="Display link" detail="Open it on your classroom screen">
                <LinkCard
                  url={url}
                  onRegenerate={isOwner(classroom, teacher.id) ? () => setIsDialogOpen(true) : undefined}
                />
              </Section>
              <Section title="Put it over your lesson">
                <EmbedCard url={url} />
              </Section>
            </>
          ) : (
            <Card>
              <EmptyState
                compact
                illustration="offline"
                title="The link is on its way"
                message="This class is new. Its link appears here as soon as this device is online and has synced."
              />
            </Card>
          )}
        </View>
      </View>
      {isDialogOpen && <RegenerateLinkDialog regenerateLink={regenerateLink} onClose={() => setIsDialogOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.lg },
  previewColumn: { flex: 1 },
  linkColumn: { width: 380, marginLeft: 'auto' },
});
