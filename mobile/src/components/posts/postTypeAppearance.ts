import type { PostType } from '../../services/api/generated';
import type { IconName, Tone } from '../ui';

export const POST_TYPE_APPEARANCE: Record<PostType, { tone: Tone; icon: IconName }> = {
  note: { tone: 'warning', icon: 'document-text-outline' },
  experience: { tone: 'accent', icon: 'bulb-outline' },
  story: { tone: 'error', icon: 'trending-up-outline' },
  update: { tone: 'neutral', icon: 'chatbox-ellipses-outline' },
  focustree: { tone: 'success', icon: 'leaf-outline' },
};
