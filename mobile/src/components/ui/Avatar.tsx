import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../styles/createStyles';
import { avatarColors, overlayColors } from '../../styles/palette';
import { radius } from '../../styles/tokens';
import { Row } from './Layout';
import { Text } from './Text';

interface AvatarUser {
  id: string;
  nickname?: string | null;
}

/** The last hexadecimal digits of a UUID are random, so each user keeps one colour. */
function getAvatarColor(userId: string): string {
  return avatarColors[parseInt(userId.slice(-4), 16) % avatarColors.length] ?? avatarColors[0];
}

export function Avatar({ user, size = 44 }: { user: AvatarUser; size?: number }): ReactElement {
  const styles = useStyles();
  const [initial = ''] = user.nickname ?? '';
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: getAvatarColor(user.id) },
      ]}
    >
      <Text
        variant="section"
        allowFontScaling={false}
        style={[styles.initial, { fontSize: size * 0.42, lineHeight: size * 0.6 }]}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

interface AvatarStackProps {
  users: readonly AvatarUser[];
  size?: number;
  maxCount?: number;
}

export function AvatarStack({ users, size = 28, maxCount = 4 }: AvatarStackProps): ReactElement {
  const styles = useStyles();
  return (
    <Row>
      {users.slice(0, maxCount).map((user, index) => (
        <View key={user.id} style={[styles.outline, index > 0 && { marginLeft: -size / 3 }]}>
          <Avatar user={user} size={size} />
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStyles((palette) => ({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  initial: { color: overlayColors.text },
  outline: { padding: 2, borderRadius: radius.full, backgroundColor: palette.surface },
}));
