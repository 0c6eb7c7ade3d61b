import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { extractJoinCode, JOIN_CODE_LENGTH } from '../../domain/coStudy/joinCode';
import { useCoStudyRequest } from '../../hooks/coStudy/useCoStudyRequest';
import { useSocketId } from '../../hooks/realtime/useSocketId';
import { getErrorMessage } from '../../services/api/errors';
import type { CoStudyDetail } from '../../services/api/generated';
import { spacing } from '../../styles/tokens';
import { Button, Card, Column, Text, TextField } from '../ui';

interface JoinCodeFormProps {
  initialCode?: string;
  onJoined: (coStudy: CoStudyDetail) => void;
}

export function JoinCodeForm({ initialCode, onJoined }: JoinCodeFormProps): ReactElement {
  const { t } = useTranslation();
  const isConnected = useSocketId() !== null;
  const [code, setCode] = useState(extractJoinCode(initialCode ?? ''));
  const [error, setError] = useState<string>();
  const join = useCoStudyRequest('costudy:join', {
    onSuccess: onJoined,
    onError: (refusal) => setError(getErrorMessage(refusal)),
  });

  function submitCode(): void {
    if (code.length === JOIN_CODE_LENGTH) join.mutate({ code });
    else setError(t('coStudy.join.incomplete'));
  }

  return (
    <Card>
      <Column gap="md">
        <Text role="heading" variant="section">
          {t('coStudy.join.title')}
        </Text>
        <TextField
          label={t('coStudy.join.label')}
          icon="keypad-outline"
          keyboardType="number-pad"
          value={code}
          error={error}
          onChangeText={(text) => {
            setCode(extractJoinCode(text));
            setError(undefined);
          }}
          onSubmitEditing={submitCode}
          trailing={
            <Button
              size="small"
              label={t('coStudy.join.action')}
              disabled={!isConnected}
              isLoading={join.isPending}
              style={{ marginRight: spacing.xs }}
              onPress={submitCode}
            />
          }
        />
      </Column>
    </Card>
  );
}
