import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { postDraftSchema, type PostDraft } from '../../domain/posts/postDraft';

const DRAFT_VERSION = 1;
const recordSchema = z.object({ version: z.literal(DRAFT_VERSION), draft: postDraftSchema });

export interface StoredDraft {
  key: string;
  draft: PostDraft;
}

/** `slot` is `new`, `trees` for a post started from sessions, or the id of an edited post. */
export function getDraftKey(userId: string, slot: string): string {
  return `postDraft:${userId}:${slot}`;
}

/** Returns the draft under the first of `keys` that has one. */
export async function readFirstDraft(keys: string[]): Promise<StoredDraft | null> {
  for (const key of keys) {
    const json = await AsyncStorage.getItem(key);
    const record = recordSchema.safeParse(json && JSON.parse(json));
    if (record.success) return { key, draft: record.data.draft };
  }
  return null;
}

export function writeDraft(key: string, draft: PostDraft): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify({ version: DRAFT_VERSION, draft }));
}

export function deleteDraft(key: string): Promise<void> {
  return AsyncStorage.removeItem(key);
}

export async function deleteUserDrafts(userId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await Promise.all(keys.filter((key) => key.startsWith(getDraftKey(userId, ''))).map(deleteDraft));
}
