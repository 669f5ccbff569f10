import { startTestServer } from "./testServer.js";

let serverPromise;
let referenceCount = 0;

/**
 * A test server that the files of one process share, because each new server loads its worker
 * threads again. It suits a file that touches only its own organizations. The last `release` stops it.
 */
export async function acquireSharedServer() {
  if (referenceCount === 0) serverPromise = startTestServer();
  referenceCount += 1;
  const { stop, ...server } = await serverPromise;
  return {
    ...server,
    async release() {
      referenceCount -= 1;
      if (referenceCount === 0) await stop();
    },
  };
}
