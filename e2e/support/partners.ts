import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { ExamResponse } from '../../mobile/src/services/api/generated';
import { callApi, type TestUser } from './api';

export function follow(follower: TestUser, followee: TestUser): Promise<void> {
  return callApi('PUT', `/partners/follows/${followee.user.id}`, { as: follower });
}

export async function listExams(user: TestUser): Promise<ExamResponse[]> {
  return (await callApi<{ items: ExamResponse[] }>('GET', '/exams', { as: user })).items;
}

/** Stores a session that starts now, so that it is in the current week on any day. */
export function uploadCurrentSession(user: TestUser, minutes: number): Promise<unknown> {
  const startedAt = new Date();
  const endedAt = new Date(startedAt.getTime() + minutes * 60_000).toISOString();
  const session = {
    id: randomUUID(),
    timingMode: 'countup',
    studyMode: 'light',
    noise: 'none',
    startedAt,
    endedAt,
    focusSeconds: minutes * 60,
    pomodorosCompleted: 0,
    pomodorosVoid: 0,
    state: 'completed',
    localDate: startedAt.toISOString().slice(0, 10),
    updatedAt: endedAt,
  };
  return callApi('POST', '/sync', {
    as: user,
    body: { cursor: 0, sessions: [session] },
    headers: { 'X-Dev-Clock-Offset-Ms': String(minutes * 60_000) },
  });
}

/** Opens a lobby from the Focus tab, and returns its code. */
export async function hostCoStudy(page: Page): Promise<string> {
  await page.getByRole('button', { name: 'Co-study' }).click();
  await page.getByRole('button', { name: 'Host a co-study' }).click();
  return (await page.getByTestId('join-code').innerText()).replace(' ', '');
}
