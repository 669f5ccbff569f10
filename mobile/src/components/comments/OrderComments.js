import { buildOrderThread } from "../../utils/threads";
import CommentsPanel from "./CommentsPanel";

export default function OrderComments({ workOrder }) {
  return (
    <CommentsPanel
      thread={buildOrderThread(workOrder)}
      emptyMessage="Ask a question or leave a note. The crew and the office are notified."
    />
  );
}
