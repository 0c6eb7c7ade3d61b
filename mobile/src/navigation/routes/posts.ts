import { PostDetailScreen } from '../../screens/posts/PostDetailScreen';
import { PostEditorScreen } from '../../screens/posts/PostEditorScreen';

export const postRoutes = {
  PostDetail: { screen: PostDetailScreen, linking: 'posts/:postId' },
  PostEditor: { screen: PostEditorScreen },
};
