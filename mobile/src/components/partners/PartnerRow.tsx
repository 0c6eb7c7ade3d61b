import type { ReactElement, ReactNode } from 'react';

import { useProfileSummary } from '../../hooks/partners/useProfileSummary';
import { usePresence } from '../../hooks/presence/usePresences';
import type { PublicProfile } from '../../services/api/generated';
import { PresenceLabel } from '../presence/PresenceLabel';
import { UserRow } from './UserRow';

interface PartnerRowProps {
  profile: PublicProfile;
  trailing?: ReactNode;
  onPress?: () => void;
}

/** Shows the user's live status if there is one, and otherwise their identity and week. */
export function PartnerRow({ profile, ...rowProps }: PartnerRowProps): ReactElement {
  const presence = usePresence(profile.user.id);
  const summary = useProfileSummary(profile);
  return (
    <UserRow
      user={profile.user}
      detail={presence ? <PresenceLabel presence={presence} /> : summary}
      {...rowProps}
    />
  );
}
