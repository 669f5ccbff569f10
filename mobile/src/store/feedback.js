import uniqueId from "lodash/uniqueId";
import { createStore } from "zustand";

const MAX_VISIBLE_TOASTS = 3;
const DOUBLE_TAP_MS = 350;

/** Toasts and the confirmation dialog, which FeedbackHost renders. */
export function createFeedback() {
  const store = createStore(() => ({
    toasts: [],
    confirmation: null,
    blocksTaps: false,
  }));

  /** Absorbs the second half of a double tap, which would hit whatever has replaced the button. */
  function blockRepeatTap() {
    store.setState({ blocksTaps: true });
    setTimeout(() => store.setState({ blocksTaps: false }), DOUBLE_TAP_MS);
  }

  return {
    store,
    blockRepeatTap,

    /**
     * `action` is `{ label, onPress }`. An `isError` toast stays longer, and an `isPersistent` one
     * until it is dismissed. Only an `isAppWide` one outlasts a change of user.
     */
    showToast(
      message,
      { action, isError = false, isPersistent = false, isAppWide = false } = {},
    ) {
      const toast = {
        id: uniqueId(),
        message,
        action,
        isError,
        isPersistent,
        isAppWide,
      };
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

    clearSessionFeedback() {
      store.getState().confirmation?.resolveConfirmation(false);
      store.setState(({ toasts }) => ({
        toasts: toasts.filter((toast) => toast.isAppWide),
      }));
    },

    /** Takes `{ title, message, confirmLabel, cancelLabel, isDestructive }`; resolves to a boolean. */
    confirm(options) {
      return new Promise((resolve) => {
        function resolveConfirmation(isConfirmed) {
          store.setState({ confirmation: null });
          blockRepeatTap();
          resolve(isConfirmed);
        }
        store.getState().confirmation?.resolveConfirmation(false);
        store.setState({ confirmation: { ...options, resolveConfirmation } });
      });
    },
  };
}
