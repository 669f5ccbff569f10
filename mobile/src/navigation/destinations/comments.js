/** Both take the thread's filter, such as `workOrderId`, as a query parameter. */
export const COMMENT_DESTINATIONS = [
  {
    name: "NewComment",
    path: "comments/new",
    title: "Write a comment",
    getComponent: () =>
      require("../../screens/comments/NewCommentScreen").default,
    isForm: true,
  },
  {
    name: "EditComment",
    path: "comments/:id/edit",
    title: "Edit comment",
    getComponent: () =>
      require("../../screens/comments/EditCommentScreen").default,
    isForm: true,
  },
];
