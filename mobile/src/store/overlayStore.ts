import { create } from 'zustand';

interface OverlayState {
  openCount: number;
  /** The overlay that covers all others. */
  topId?: string;
}

export const useOverlayStore = create<OverlayState>(() => ({ openCount: 0 }));

/** In the order of opening. */
const openIds = new Set<string>();

function updateStore(): void {
  useOverlayStore.setState({ openCount: openIds.size, topId: [...openIds].pop() });
}

/** Counts an overlay as open until the returned function is called. */
export function registerOverlay(id: string): () => void {
  openIds.add(id);
  updateStore();
  return () => {
    openIds.delete(id);
    updateStore();
  };
}
