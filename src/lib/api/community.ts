import { serverApi } from './serverApi';
import type { Post, ReportReason, Schemas } from './types';

export type ModerationQueue = 'pending' | 'hidden';
export type ModerationDecision = 'hide' | 'restore';
type Cursor = number | null;

const infiniteQueryOptions = {
  initialPageParam: null,
  getNextPageParam: (page: { nextCursor: Cursor }) => page.nextCursor,
};

export const {
  useCreatePostMutation,
  useDeletePostMutation,
  useFetchCommentsInfiniteQuery,
  useFetchFeedInfiniteQuery,
  useFetchPostQuery,
  useFetchReportedPostsInfiniteQuery,
  useModeratePostMutation,
  useReportPostMutation,
} = serverApi.injectEndpoints({
  endpoints: (build) => ({
    fetchFeed: build.infiniteQuery<Schemas['PostPage'], void, Cursor>({
      infiniteQueryOptions,
      query: ({ pageParam }) => ({ url: '/posts', params: { cursor: pageParam } }),
      providesTags: ['Posts'],
    }),
    fetchPost: build.query<Post, string>({
      query: (postId) => ({ url: `/posts/${postId}` }),
      providesTags: ['Posts'],
    }),
    fetchComments: build.infiniteQuery<Schemas['PostPage'], string, Cursor>({
      infiniteQueryOptions,
      query: ({ queryArg: postId, pageParam }) => ({
        url: `/posts/${postId}/comments`,
        params: { cursor: pageParam },
      }),
      providesTags: ['Posts'],
    }),
    createPost: build.mutation<Post, Schemas['PostWrite'] & { parentId?: string }>({
      query: ({ parentId, ...data }) => ({
        method: 'POST',
        url: parentId ? `/posts/${parentId}/comments` : '/posts',
        data,
      }),
      invalidatesTags: ['Posts'],
    }),
    deletePost: build.mutation<unknown, string>({
      query: (postId) => ({ method: 'DELETE', url: `/posts/${postId}` }),
      invalidatesTags: ['Posts'],
    }),
    reportPost: build.mutation<unknown, { postId: string; reason: ReportReason }>({
      query: ({ postId, ...data }) => ({ method: 'POST', url: `/posts/${postId}/reports`, data }),
      invalidatesTags: ['Posts'],
    }),
    fetchReportedPosts: build.infiniteQuery<Schemas['ReportedPostPage'], ModerationQueue, Cursor>({
      infiniteQueryOptions,
      query: ({ queryArg: queue, pageParam }) => ({
        url: '/moderation/posts',
        params: { queue, cursor: pageParam },
      }),
      providesTags: ['Posts'],
    }),
    moderatePost: build.mutation<unknown, { postId: string; decision: ModerationDecision }>({
      query: ({ postId, decision }) => ({
        method: 'POST',
        url: `/moderation/posts/${postId}/${decision}`,
      }),
      invalidatesTags: ['Posts'],
    }),
  }),
});
