export const SPIN_TASK = import.meta.url;

/** A worker task that sets the shared `state[0]` to 1, and runs until that changes or it is cancelled. */
export default function spin(db, state, { throwIfCancelled }) {
  Atomics.store(state, 0, 1);
  while (Atomics.wait(state, 0, 1, 5) === "timed-out") throwIfCancelled();
}
