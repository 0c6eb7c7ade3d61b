import type { Page } from '@playwright/test';

import type { DevActions } from '../../dev/devActions';
import type { StandInCall } from '../../dev/devControls';

/** Does what a dev menu button does: `runDevAction(page, 'advanceClock', 1500)`. */
export async function runDevAction<Name extends keyof DevActions>(
  page: Page,
  name: Name,
  ...args: Parameters<DevActions[Name]>
): Promise<void> {
  await page.evaluate(
    (action) => Reflect.apply(deskmateDev.actions[action.name], undefined, action.args),
    { name: name as keyof DevActions, args: args as unknown[] },
  );
}

/** Returns the payloads that the stand-ins logged under `name`, oldest first. */
export async function getStandInCalls(page: Page, name: string): Promise<unknown[]> {
  const calls: StandInCall[] = await page.evaluate(
    () => deskmateDev.controls.store.getState().calls,
  );
  return calls.filter((call) => call.name === name).map((call) => call.payload);
}
