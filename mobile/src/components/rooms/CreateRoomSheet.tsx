import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  CAPACITY_RANGE,
  DEFAULT_CAPACITY,
  isChildIdentity,
  MAX_TITLE_LENGTH,
  MAX_TOPIC_LENGTH,
} from '../../domain/rooms/roomRules';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useCatalogueExams } from '../../hooks/exams/useCatalogueExams';
import { useExamName } from '../../hooks/exams/useExamName';
import type { RoomSummary } from '../../services/api/generated';
import { createRoomMutation } from '../../services/api/generated/@tanstack/react-query.gen';
import { createTextSchema } from '../../services/forms/textSchema';
import {
  Column,
  FormTextField,
  ListRow,
  OptionSheet,
  Sheet,
  Stepper,
  SubmitButton,
  SwitchRow,
} from '../ui';

interface CreateRoomSheetProps {
  initialExamId: string | null;
  onCreated: (room: RoomSummary) => void;
  onClose: () => void;
}

const roomSchema = z.object({
  title: createTextSchema(1, MAX_TITLE_LENGTH),
  topic: createTextSchema(1, MAX_TOPIC_LENGTH),
  examId: z.string().nullable(),
  capacity: z.number(),
  isPrivate: z.boolean(),
});

export function CreateRoomSheet({
  initialExamId,
  onCreated,
  onClose,
}: CreateRoomSheetProps): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const exams = useCatalogueExams();
  const [isPickingExam, setIsPickingExam] = useState(false);
  const creation = useMutation({ ...createRoomMutation(), onSuccess: onCreated });
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(roomSchema),
    defaultValues: {
      title: '',
      topic: '',
      examId: initialExamId,
      capacity: DEFAULT_CAPACITY,
      isPrivate: isChildIdentity(user.identity),
    },
  });
  const [examId, capacity, isPrivate] = useWatch({
    control,
    name: ['examId', 'capacity', 'isPrivate'],
  });
  const examName = useExamName(examId);

  return (
    <>
      <Sheet
        isVisible
        title={t('rooms.create.title')}
        isDirty={formState.isDirty}
        onClose={onClose}
        footer={
          <SubmitButton
            label={t('rooms.create.submit')}
            mutation={creation}
            onPress={handleSubmit((body) => creation.mutate({ body }))}
          />
        }
      >
        <FormTextField
          control={control}
          name="title"
          hasVisibleLabel
          label={t('rooms.create.roomTitle')}
          placeholder={t('rooms.create.roomTitlePlaceholder')}
          characterLimit={MAX_TITLE_LENGTH}
        />
        <FormTextField
          control={control}
          name="topic"
          hasVisibleLabel
          label={t('rooms.create.topic')}
          placeholder={t('rooms.create.topicPlaceholder')}
          characterLimit={MAX_TOPIC_LENGTH}
        />
        <Column>
          <ListRow
            icon="school-outline"
            title={t('rooms.create.exam')}
            value={examName ?? t('rooms.create.noExam')}
            onPress={() => setIsPickingExam(true)}
          />
          <ListRow
            icon="people-outline"
            title={t('rooms.create.capacity')}
            trailing={
              <Stepper
                label={t('rooms.create.capacity')}
                value={capacity}
                {...CAPACITY_RANGE}
                onChange={(value) => setValue('capacity', value)}
              />
            }
          />
          <SwitchRow
            icon="lock-closed-outline"
            title={t('rooms.create.private')}
            subtitle={t('rooms.create.privateHint')}
            value={isPrivate}
            onChange={(value) => setValue('isPrivate', value)}
          />
        </Column>
      </Sheet>
      <OptionSheet
        isVisible={isPickingExam}
        title={t('rooms.create.exam')}
        options={[
          { value: null, label: t('rooms.create.noExam') },
          ...exams.map((exam) => ({ value: exam.id, label: exam.name })),
        ]}
        value={examId}
        onChange={(value) => setValue('examId', value)}
        onClose={() => setIsPickingExam(false)}
      />
    </>
  );
}
