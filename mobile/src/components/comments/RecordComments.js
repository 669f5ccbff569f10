import { useRecordThread } from "../../hooks/useRecordThread";
import QueryStatus from "../ui/QueryStatus";
import CommentsPanel from "./CommentsPanel";

/** The thread of a report, asset or invoice. `filter` names it, such as `{ assetId }`. */
export default function RecordComments({ filter }) {
  const { query, thread } = useRecordThread(filter);
  return (
    <CommentsPanel
      thread={thread}
      emptyMessage="Keep notes, photos and PDFs here. Nobody outside the office sees them."
      status={!query.data && <QueryStatus query={query} />}
    />
  );
}
