import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { COMMENT_MAX_LENGTH } from '../../domain/posts/postDraft';
import { createTextSchema } from '../../services/forms/textSchema';

const commentSchema = z.object({ text: createTextSchema(1, COMMENT_MAX_LENGTH) });

export function useCommentForm(initialText: string): UseFormReturn<{ text: string }> {
  return useForm({ resolver: zodResolver(commentSchema), defaultValues: { text: initialText } });
}
