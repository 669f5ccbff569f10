import { useApiQuery } from "../../hooks/useApiQuery";
import NotFixedBanner from "../comments/NotFixedBanner";

// Further ones appear as these are dealt with.
const FLAGGED_ISSUES_QUERY = { notFixed: true, limit: 3 };

export default function NotFixedBanners() {
  const { data } = useApiQuery("listIssues", FLAGGED_ISSUES_QUERY);
  return data?.items.map((issue) => (
    <NotFixedBanner key={issue.id} issue={issue} />
  ));
}
