import uniqueId from "lodash/uniqueId";
import { createStore } from "zustand";

const MAX_VISIBLE_TOASTS = 3;

/** Toasts and the confirmation dialog, which FeedbackHost renders. */
export function createFeedback() {
  const store = createStore(() => ({ toasts: [], confirmation: null }));

  return {
    store,

    /** `action` is `{ label, onPress }`. An `isPersistent` toast stays until it is dismissed. */
    showToast(message, { action, isPersistent = false } = {}) {
      const toast = { id: uniqueId(), message, action, isPersistent };
      store.setState(({ toasts }) => ({
        toasts: [
          ...toasts.filter(
            (other) => other.isPersistent && other.message !== message,
          ),
          toast,
        ].slice(-MAX_VISIBLE_TOASTS),
      }));
    },

    dismissToast(id) {
      store.setState(({ toasts }) => ({
        toasts: toasts.filter((toast) => toast.id !== id),
      }));
    },

    /** Takes `{ title, message, confirmLabel, cancelLabel, isDestructive }`; resolves to a boolean. */
    confirm(options) {
      return new Promise((resolve) => {
        function respond(isConfirmed) {
          store.setState({ confirmation: null });
          resolve(isConfirmed);
        }
        store.getState().confirmation?.respond(false);
        store.setState({ confirmation: { ...options, respond } });
      });
    },
  };
}
