export const requests = {
  comments: {
    title: 'Comments',
    empty: 'No comments yet.',
    inputLabel: 'Comment',
    placeholder: 'Write a comment',
    send: 'Send comment',
  },
};
