import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_SESSION_COUNT } from '../../../domain/posts/postDraft';
import { getCreditedSeconds } from '../../../domain/sessions/focusSession';
import { getTreeAppearance } from '../../../domain/statistics/treeAppearance';
import { useRecentSessions } from '../../../hooks/posts/useDraftTrees';
import { useFormatters } from '../../../hooks/ui/useFormatters';
import { FocusTree } from '../../illustrations/FocusTree';
import { Button, Column, EmptyState, Icon, ListRow, QueryView, Row, Sheet, Text } from '../../ui';

interface SessionPickerSheetProps {
  sessionIds: string[];
  onChange: (sessionIds: string[]) => void;
  onClose: () => void;
}

export function SessionPickerSheet({
  sessionIds,
  onChange,
  onClose,
}: SessionPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatters();
  const query = useRecentSessions();

  const toggleSession = (sessionId: string): void =>
    onChange(
      sessionIds.includes(sessionId)
        ? sessionIds.filter((id) => id !== sessionId)
        : [sessionId, ...sessionIds].slice(0, MAX_SESSION_COUNT),
    );

  const footer = (
    <Row gap="sm">
      {sessionIds.length > 0 && (
        <Button
          variant="secondary"
          label={t('common.actions.clear')}
          onPress={() => onChange([])}
        />
      )}
      <Column fill>
        <Button label={t('common.actions.done')} onPress={onClose} />
      </Column>
    </Row>
  );

  return (
    <Sheet isVisible title={t('posts.trees.choose')} footer={footer} onClose={onClose}>
      <QueryView query={query}>
        {(sessions) =>
          sessions.length === 0 ? (
            <EmptyState
              illustration={<FocusTree size={104} growth={0.2} />}
              title={t('posts.trees.emptyTitle')}
              message={t('posts.trees.emptyMessage')}
            />
          ) : (
            <Column>
              <Text color="textSecondary">{t('posts.trees.privacy')}</Text>
              {sessions.map((session) => {
                const isSelected = sessionIds.includes(session.id);
                return (
                  <ListRow
                    key={session.id}
                    role="checkbox"
                    aria-checked={isSelected}
                    leading={<FocusTree size={44} {...getTreeAppearance(session)} />}
                    title={session.title ?? t('posts.trees.untitledSession')}
                    subtitle={[
                      formatDate(session.startedAt, 'dayMonthShort'),
                      formatDate(session.startedAt, 'time'),
                      formatDuration(getCreditedSeconds(session)),
                    ].join(' · ')}
                    trailing={
                      <Icon
                        name={isSelected ? 'checkbox' : 'square-outline'}
                        size={24}
                        color={isSelected ? 'accent' : 'textSecondary'}
                      />
                    }
                    onPress={() => toggleSession(session.id)}
                  />
                );
              })}
            </Column>
          )
        }
      </QueryView>
    </Sheet>
  );
}
