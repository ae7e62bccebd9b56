import type { CommentRecord, CommentTarget, NewComment } from '@shiftlark/domain/schemas/comments';
import type { Page } from '@shiftlark/domain/schemas/common';
import { baseApi } from './base';
import { definePagedQuery, type Cursor } from './paging';

export const { useListCommentsInfiniteQuery, useCreateCommentMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listComments: build.infiniteQuery<Page<CommentRecord>, CommentTarget, Cursor>({
      ...definePagedQuery('/comments'),
      providesTags: ['comments'],
    }),
    createComment: build.mutation<CommentRecord, NewComment>({
      query: (body) => ({ method: 'POST', path: '/comments', body }),
      invalidatesTags: (comment) => (comment ? ['comments'] : []),
    }),
  }),
});
