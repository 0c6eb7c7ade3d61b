import type { QueryClient } from '@tanstack/react-query';

import type * as operations from './generated/sdk.gen';

/** Refetches every query of the named API operations, whatever its parameters. */
export async function invalidateOperations(
  queryClient: QueryClient,
  ...operationIds: (keyof typeof operations)[]
): Promise<void> {
  await Promise.all(
    operationIds.map((_id) => queryClient.invalidateQueries({ queryKey: [{ _id }] })),
  );
}
