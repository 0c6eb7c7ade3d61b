import type { Page } from '@playwright/test';

/** Leaves API requests unanswered, without the 10 s timeout, which a capture can exceed. */
export async function holdRequests(page: Page, pathPattern = '/**'): Promise<void> {
  await page.addInitScript(() =>
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set: () => {} }),
  );
  await page.route(`${process.env.E2E_API_URL}${pathPattern}`, () => {});
}

export async function failRequests(page: Page): Promise<void> {
  await page.route(`${process.env.E2E_API_URL}/**`, (route) => route.fulfill({ status: 500 }));
}
