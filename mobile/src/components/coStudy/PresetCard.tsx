import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimerPreset } from '../../domain/focus/presets';
import { useCoStudyRequest } from '../../hooks/coStudy/useCoStudyRequest';
import { usePresetLabels } from '../../hooks/coStudy/usePresetLabels';
import type { CoStudyDetail } from '../../services/api/generated';
import { showErrorToast } from '../../store/toastStore';
import { StudyModePicker } from '../timer/StudyModePicker';
import { TargetStepper } from '../timer/TargetStepper';
import { TimingModePicker } from '../timer/TimingModePicker';
import { Button, ListCard, ListRow, Sheet } from '../ui';

interface PresetCardProps {
  coStudy: CoStudyDetail;
  isEditable: boolean;
}

export function PresetCard({ coStudy, isEditable }: PresetCardProps): ReactElement {
  const { t } = useTranslation();
  const labels = usePresetLabels(coStudy.preset);
  const [draft, setDraft] = useState<TimerPreset | null>(null);
  const savePreset = useCoStudyRequest('costudy:preset', {
    onSuccess: () => setDraft(null),
    onError: showErrorToast,
  });
  return (
    <>
      <ListCard>
        <ListRow
          icon="timer-outline"
          title={`${labels.timing} · ${labels.studyMode}`}
          subtitle={t('coStudy.preset.title')}
          onPress={isEditable ? () => setDraft(coStudy.preset) : undefined}
        />
      </ListCard>
      {draft && (
        <Sheet
          isVisible
          title={t('coStudy.preset.title')}
          onClose={() => setDraft(null)}
          footer={
            <Button
              label={t('common.actions.save')}
              isLoading={savePreset.isPending}
              onPress={() => savePreset.mutate({ coStudyId: coStudy.id, preset: draft })}
            />
          }
        >
          <TimingModePicker
            value={draft.timingMode}
            onChange={(timingMode) => setDraft({ ...draft, timingMode })}
          />
          <TargetStepper preset={draft} onChange={setDraft} />
          <StudyModePicker
            value={draft.studyMode}
            timingMode={draft.timingMode}
            onChange={(studyMode) => setDraft({ ...draft, studyMode })}
          />
        </Sheet>
      )}
    </>
  );
}
