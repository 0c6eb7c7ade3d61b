import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/ui/useFormatters';
import { resolveApiUrl } from '../../services/api/client';
import type { ModerationAction, ReportedTarget } from '../../services/api/generated';
import { createStyles } from '../../styles/createStyles';
import { radius, spacing } from '../../styles/tokens';
import { Avatar, Button, Card, Column, Row, Tag, Text } from '../ui';

interface ReportCardProps {
  target: ReportedTarget;
  onAction: (action: ModerationAction) => void;
}

export function ReportCard({ target, onAction }: ReportCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const { author, targetType, isHidden } = target;
  return (
    <Card role="group" aria-label={target.title || target.text || author.nickname}>
      <Column gap="md">
        <Row gap="md">
          <Avatar user={author} size={36} />
          <Column fill>
            <Text variant="bodyStrong" numberOfLines={1}>
              {author.nickname}
            </Text>
            <Text variant="caption" color="textSecondary">
              {[
                t(`admin.reports.targetTypes.${targetType}`),
                t('admin.reports.count', { count: target.reportCount }),
                formatDate(target.firstReportedAt, 'dayMonthShort'),
              ].join(' · ')}
            </Text>
          </Column>
        </Row>
        <ReportedContent target={target} />
        <Row wrap gap="xs">
          {isHidden && (
            <Tag tone="warning" icon="eye-off-outline" label={t('admin.reports.hidden')} />
          )}
          {target.reasons.map(({ reason, count }) => (
            <Tag
              key={reason}
              tone="error"
              label={`${t(`moderation.reasons.${reason}`)} · ${count}`}
            />
          ))}
        </Row>
        {target.details.map((detail, index) => (
          <Text key={index} variant="caption" color="textSecondary" style={styles.detail}>
            {detail}
          </Text>
        ))}
        <Row wrap gap="sm">
          <Button
            size="small"
            label={t(isHidden ? 'admin.reports.restore' : 'admin.reports.keep')}
            style={styles.action}
            onPress={() => onAction('restore')}
          />
          <Button
            size="small"
            variant="secondary"
            label={t('admin.reports.remove')}
            style={styles.action}
            onPress={() => onAction('remove')}
          />
          <Button
            size="small"
            variant="dangerText"
            label={t('admin.reports.suspend')}
            style={styles.action}
            onPress={() => onAction('suspend')}
          />
        </Row>
      </Column>
    </Card>
  );
}

function ReportedContent({ target }: { target: ReportedTarget }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Column gap="xs" style={styles.content}>
      {target.title ? <Text variant="bodyStrong">{target.title}</Text> : null}
      {target.text ? (
        <Text numberOfLines={target.isExistingPost ? 4 : undefined}>{target.text}</Text>
      ) : null}
      {target.thumbnailUrls.length > 0 && (
        <Row wrap gap="xs">
          {target.thumbnailUrls.map((url) => (
            <Image
              key={url}
              alt={t('admin.reports.image')}
              source={{ uri: resolveApiUrl(url) }}
              style={styles.thumbnail}
            />
          ))}
        </Row>
      )}
      {target.isExistingPost && (
        <Button
          variant="text"
          size="small"
          label={t('admin.reports.openPost')}
          style={styles.link}
          onPress={() => navigation.navigate('PostDetail', { postId: target.targetId })}
        />
      )}
    </Column>
  );
}

const useStyles = createStyles((palette) => ({
  content: {
    padding: spacing.md,
    borderRadius: radius.field,
    backgroundColor: palette.surfaceVariant,
  },
  thumbnail: { width: 56, height: 56, borderRadius: radius.small },
  link: { alignSelf: 'flex-start', marginLeft: -spacing.xs, marginVertical: -spacing.sm },
  detail: { paddingLeft: spacing.sm, borderLeftWidth: 2, borderLeftColor: palette.outline },
  action: { flexGrow: 1 },
}));
