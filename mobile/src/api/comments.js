export function createCommentsApi(http) {
  return {
    listComments: (query) => http.get("/comments", query),
    createComment: (comment) => http.post("/comments", comment),
    patchComment: (id, patch) => http.patch(`/comments/${id}`, patch),
    deleteComment: (id, query) => http.delete(`/comments/${id}`, query),
    clearNotFixedFlag: (issueId, query) =>
      http.delete(`/issues/${issueId}/not-fixed`, query),
  };
}
