import { TEST_PASSWORD } from "./factories.js";

/** A new session on `server` for the account of a client. */
export async function signIn(server, { email }, password = TEST_PASSWORD) {
  const { token, member } = await server
    .createClient()
    .post("/auth/login", { email, password });
  return { ...server.createClient(token), member, email };
}
