import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { STUDY_MODES } from '../../domain/focus/presets';
import { STUDY_MODE_ICONS } from '../timer/timerIcons';
import { Banner, Column, ListRow, Sheet } from '../ui';

export function StudyModesRow(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('settings.studyModes.title');
  return (
    <>
      <ListRow title={title} icon="school-outline" onPress={() => setIsOpen(true)} />
      <Sheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <Column>
          {STUDY_MODES.map((mode) => (
            <ListRow
              key={mode}
              icon={STUDY_MODE_ICONS[mode]}
              title={t(`timer.studyModes.${mode}`)}
              subtitle={t(`settings.studyModes.${mode}`)}
            />
          ))}
        </Column>
        <Banner tone="accent" icon="moon-outline" message={t('settings.studyModes.noDeviceLock')} />
      </Sheet>
    </>
  );
}
