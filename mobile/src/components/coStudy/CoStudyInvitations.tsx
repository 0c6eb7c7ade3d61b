import type { ReactElement } from 'react';

import { useInvitations } from '../../hooks/coStudy/useInvitations';
import { Column } from '../ui';
import { InvitationCard } from './InvitationCard';

/** Each invitation waits here until it is answered or its co-study closes. */
export function CoStudyInvitations(): ReactElement | null {
  const invitations = useInvitations();
  if (invitations.length === 0) return null;
  return (
    <Column gap="md" testID="co-study-invitations">
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.coStudyId} invitation={invitation} />
      ))}
    </Column>
  );
}
