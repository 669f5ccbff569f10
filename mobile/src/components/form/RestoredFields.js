import { Fragment } from "react";

import Banner from "../ui/Banner";

/** The fields of a form that has useInterruptedForm. They remount, because some read their value only once. */
export default function RestoredFields({ isRestored, children }) {
  return (
    <Fragment key={String(isRestored)}>
      {isRestored && (
        <Banner
          icon="document-text"
          message="What you entered before you were signed out is back."
        />
      )}
      {children}
    </Fragment>
  );
}
