// These addresses are outside the scope of the app's own service worker, which is /app/. This one
// answers them as the server does, so that they also open with no signal.
const REDIRECTED_PATHS = ["/", "/app"];

self.addEventListener("install", () => self.skipWaiting());

self.addEventListener("fetch", (event) => {
  const { pathname, search } = new URL(event.request.url);
  if (event.request.mode === "navigate" && REDIRECTED_PATHS.includes(pathname))
    event.respondWith(Response.redirect(`/app/${search}`));
});
