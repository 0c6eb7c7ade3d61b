import type { ReactNode } from 'react';

export function LocalDataProvider({
  children,
}: {
  userId: string;
  children: ReactNode;
}): ReactNode {
  return children;
}
