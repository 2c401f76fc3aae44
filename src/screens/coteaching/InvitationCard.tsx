import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { resendInvitation, revokeInvitation, type SentInvitation } from '@/api/coteaching';
import { describeError } from '@/api/errorMessages';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { FieldError } from '@/components/common/FieldError';
import { IconTile } from '@/components/common/IconTile';
import { useShowToast } from '@/context/ToastContext';
import { formatDate } from '@/domain/dates';
import type { Invitation } from '@/domain/types';
import { useApiClient } from '@/hooks/useApiClient';
import { useTeacher } from '@/hooks/useTeacher';
import { spacing } from '@/theme/spacing';

import { InvitationCode } from './InvitationCode';

interface InvitationCardProps {
  invitation: Invitation;
  /** The server could not send the latest mail. */
  isUndelivered: boolean;
  onResent: (invitation: SentInvitation) => Promise<void>;
  onRevoked: () => Promise<unknown>;
}

export function InvitationCard({ invitation, isUndelivered, onResent, onRevoked }: InvitationCardProps): ReactNode {
  const apiClient = useApiClient();
  const showToast = useShowToast();
  const expiryDate = formatDate(invitation.expiresAt, useTeacher().timeZone);
  const isExpired = invitation.status === 'expired';
  const request = useMutation({
    mutationFn: async (action: 'resend' | 'revoke') => {
      if (action === 'resend') return onResent(await resendInvitation(apiClient, invitation.id));
      await revokeInvitation(apiClient, invitation.id);
      await onRevoked();
      return showToast('Invitation cancelled');
    },
  });
  const pendingAction = request.isPending ? request.variables : undefined;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile name={isExpired ? 'time-outline' : 'mail-outline'} accent={isExpired ? undefined : 'blue'} />
        <View style={styles.titles}>
          <AppText bold>{invitation.email}</AppText>
          <AppText variant="caption" color="textSecondary">
            {isExpired ? `Expired on ${expiryDate}` : `Works until ${expiryDate}`}
          </AppText>
        </View>
      </View>
      {isUndelivered && (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          title="The email couldn’t be sent"
          message="Give your colleague this code or link yourself, or try resending."
        />
      )}
      {!isExpired && <InvitationCode code={invitation.code} />}
      {request.isError && <FieldError message={describeError(request.error)} />}
      <View style={styles.actions}>
        <Button
          label="Resend"
          aria-label={`Resend to ${invitation.email}`}
          variant="link"
          icon="refresh"
          loading={pendingAction === 'resend'}
          onPress={() => request.mutate('resend')}
        />
        <Button
          label="Cancel invitation"
          aria-label={`Cancel invitation to ${invitation.email}`}
          variant="dangerLink"
          loading={pendingAction === 'revoke'}
          onPress={() => request.mutate('revoke')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.compact, marginBottom: spacing.xs },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
});
