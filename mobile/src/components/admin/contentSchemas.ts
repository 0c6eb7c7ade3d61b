import { t } from 'i18next';
import { z } from 'zod';

import type { ExamCategory } from '../../services/api/generated';
import { createTextSchema } from '../../services/forms/textSchema';
import { WALLPAPER_NAMES } from '../illustrations/wallpapers';

export const MAX_LENGTHS = { examName: 60, quoteText: 160, quoteAuthor: 40, categoryName: 30 };
export const EXAM_CATEGORIES = [
  'entrance',
  'postgraduate',
  'language',
  'teacher',
  'civilService',
  'accounting',
  'law',
  'medical',
  'computing',
  'other',
] as const satisfies ExamCategory[];
export const DATE_STATUSES = ['confirmed', 'estimated'] as const;
const MAX_POSITION = 10_000;

const checkInKindSchema = z.enum(['wake', 'sleep']);

export const examSchema = z
  .object({
    nameEn: createTextSchema(1, MAX_LENGTHS.examName),
    nameZh: createTextSchema(1, MAX_LENGTHS.examName),
    category: z.enum(EXAM_CATEGORIES),
    date: z.string().min(1, { error: () => t('admin.exams.dateRequired') }),
    endDate: z.string(),
    dateStatus: z.enum(DATE_STATUSES),
    isActive: z.boolean(),
  })
  .refine(({ date, endDate }) => endDate === '' || endDate >= date, {
    path: ['endDate'],
    error: () => t('admin.exams.endBeforeStart'),
  });

export const quoteSchema = z.object({
  kind: checkInKindSchema,
  textEn: createTextSchema(1, MAX_LENGTHS.quoteText),
  textZh: createTextSchema(1, MAX_LENGTHS.quoteText),
  authorEn: createTextSchema(0, MAX_LENGTHS.quoteAuthor),
  authorZh: createTextSchema(0, MAX_LENGTHS.quoteAuthor),
  isActive: z.boolean(),
});

export const wallpaperSchema = z.object({
  kind: checkInKindSchema,
  /** Either `bundledName` or the other two are set. */
  image: z.object({
    bundledName: z.enum(WALLPAPER_NAMES).nullish(),
    uploadId: z.string().nullish(),
    thumbnailUrl: z.string().nullish(),
  }),
  isActive: z.boolean(),
});

export const categorySchema = z.object({
  nameEn: createTextSchema(1, MAX_LENGTHS.categoryName),
  nameZh: createTextSchema(1, MAX_LENGTHS.categoryName),
  position: z
    .string()
    .trim()
    .normalize('NFKC')
    .refine((text) => /^\d+$/.test(text) && Number(text) <= MAX_POSITION, {
      error: () => t('admin.categories.positionRange', { max: MAX_POSITION }),
    }),
  isActive: z.boolean(),
});
