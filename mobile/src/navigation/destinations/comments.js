import EditCommentScreen from "../../screens/comments/EditCommentScreen";
import NewCommentScreen from "../../screens/comments/NewCommentScreen";

/** Both take the thread's filter, such as `workOrderId`, as a query parameter. */
export const COMMENT_DESTINATIONS = [
  {
    name: "NewComment",
    path: "comments/new",
    title: "Write a comment",
    component: NewCommentScreen,
    isForm: true,
  },
  {
    name: "EditComment",
    path: "comments/:id/edit",
    title: "Edit comment",
    component: EditCommentScreen,
    isForm: true,
  },
];
