import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { TeacherAvatar } from '@/components/common/TeacherAvatar';
import { isOwner } from '@/domain/membership';
import type { Classroom, Member } from '@/domain/types';
import { useTeacher } from '@/hooks/useTeacher';

import { RemoveMemberDialog } from './RemoveMemberDialog';

export function MembersSection({ classroom }: { classroom: Classroom }): ReactNode {
  const teacherId = useTeacher().id;
  const [memberToRemove, setMemberToRemove] = useState<Member | null>(null);

  return (
    <Section title="Teachers">
      <ListGroup dividerInset={68}>
        {classroom.members.map((member) => {
          const isSelf = member.teacherId === teacherId;
          const isRemovable = member.role === 'coteacher' && (isSelf || isOwner(classroom, teacherId));
          return (
            <ListRow
              key={member.teacherId}
              bold
              leading={<TeacherAvatar displayName={member.displayName} />}
              title={isSelf ? `${member.displayName} (you)` : member.displayName}
              subtitle={member.role === 'owner' ? 'Owner' : 'Co-teacher'}
              trailing={
                isRemovable && (
                  <Button
                    label={isSelf ? 'Leave' : 'Remove'}
                    aria-label={isSelf ? 'Leave class' : `Remove ${member.displayName}`}
                    variant="dangerLink"
                    onPress={() => setMemberToRemove(member)}
                  />
                )
              }
            />
          );
        })}
      </ListGroup>
      <AppText variant="caption" color="textSecondary">
        Co-teachers can do everything except delete the class, invite or remove teachers and replace the display link.
        Each teacher has their own subscription.
      </AppText>
      {memberToRemove && (
        <RemoveMemberDialog classroom={classroom} member={memberToRemove} onClose={() => setMemberToRemove(null)} />
      )}
    </Section>
  );
}
