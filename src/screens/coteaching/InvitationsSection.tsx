import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { fetchInvitations, type SentInvitation } from '@/api/coteaching';
import { describeError } from '@/api/errorMessages';
import { Banner } from '@/components/common/Banner';
import { Section } from '@/components/common/Section';
import { Skeleton } from '@/components/common/Skeleton';
import { MAX_COTEACHERS_PER_CLASSROOM } from '@/constants/limits';
import { useShowToast } from '@/context/ToastContext';
import type { Classroom } from '@/domain/types';
import { useApiClient } from '@/hooks/useApiClient';

import { InvitationCard } from './InvitationCard';
import { InvitationForm } from './InvitationForm';

/** The owner's form for a new invitation, and the invitations that nobody has accepted yet. */
export function InvitationsSection({ classroom }: { classroom: Classroom }): ReactNode {
  const apiClient = useApiClient();
  const showToast = useShowToast();
  const [undeliveredIds, setUndeliveredIds] = useState<string[]>([]);
  const coteacherCount = classroom.members.length - 1;
  const { data: invitations = [], ...query } = useQuery({
    // An accepted invitation changes the count, which reloads the list.
    queryKey: ['invitations', classroom.id, coteacherCount],
    queryFn: () => fetchInvitations(apiClient, classroom.id),
    placeholderData: keepPreviousData,
    // The server does not know a class until it has synced.
    enabled: classroom.version > 0,
  });
  const pendingCount = invitations.filter(({ status }) => status === 'pending').length;

  async function showSentInvitation({ id, mailSent }: SentInvitation): Promise<void> {
    setUndeliveredIds((ids) => (mailSent ? ids.filter((undeliveredId) => undeliveredId !== id) : [...ids, id]));
    await query.refetch();
    if (mailSent) showToast('Invitation sent');
  }

  return (
    <>
      {coteacherCount + pendingCount < MAX_COTEACHERS_PER_CLASSROOM ? (
        <InvitationForm classId={classroom.id} onSent={showSentInvitation} />
      ) : (
        <Banner
          icon="people-outline"
          title={`${MAX_COTEACHERS_PER_CLASSROOM} co-teachers is the most a class can have`}
          message="Remove a teacher or cancel an invitation to make room."
        />
      )}
      {query.isLoading && <Skeleton heights={[56]} />}
      {query.isError && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title="Couldn’t load your invitations"
          message={describeError(query.error)}
          action={{ label: 'Retry', onPress: () => void query.refetch() }}
        />
      )}
      {invitations.length > 0 && (
        <Section title="Invitations">
          {/* Newest first, so that one just sent appears directly under the form. */}
          {[...invitations].reverse().map((invitation) => (
            <InvitationCard
              key={invitation.id}
              invitation={invitation}
              isUndelivered={undeliveredIds.includes(invitation.id)}
              onResent={showSentInvitation}
              onRevoked={query.refetch}
            />
          ))}
        </Section>
      )}
    </>
  );
}
