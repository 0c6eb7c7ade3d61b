import type {
  CategoryResponse,
  CommentResponse,
  PostDetail,
  PostSummary,
} from '../../mobile/src/services/api/generated';

export const MATHS_CATEGORY: CategoryResponse = {
  id: 'category-1',
  nameEn: 'Maths',
  nameZh: '数学',
  position: 0,
  isActive: true,
};

const AUTHOR = { id: '00000000-0000-4000-8000-000000000002', nickname: 'Mei' };
const CREATED_AT = '2027-01-10T00:00:00.000Z';

/** Serves both as an item of the feed and as a post's detail. */
export function buildPost(fields?: Partial<PostDetail & PostSummary>): PostDetail & PostSummary {
  return {
    id: 'post-1',
    author: AUTHOR,
    type: 'note',
    title: 'Limits',
    excerpt: 'Squeeze it',
    bodyHtml: '<p>Squeeze it</p>',
    categoryId: MATHS_CATEGORY.id,
    category: MATHS_CATEGORY,
    images: [],
    thumbnailUrls: [],
    trees: null,
    likes: 2,
    isLiked: false,
    commentCount: 0,
    hidden: false,
    createdAt: CREATED_AT,
    editedAt: null,
    ...fields,
  };
}

export function buildComment(fields?: Partial<CommentResponse>): CommentResponse {
  return {
    id: 'comment-1',
    postId: 'post-1',
    author: AUTHOR,
    text: 'Thanks',
    createdAt: CREATED_AT,
    editedAt: null,
    ...fields,
  };
}
