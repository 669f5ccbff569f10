import { Component } from "react";

import Button from "../ui/Button";
import MessagePage from "./MessagePage";
import ScriptFailurePage from "./ScriptFailurePage";

// Expo's error for a script chunk that a browser could not download.
const SCRIPT_ERROR_NAME = "AsyncRequireError";

/** Keeps a rendering error or a script chunk that failed to load from blanking the app. */
export default class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError(error) {
    return {
      hasFailed: true,
      isScriptError: error?.name === SCRIPT_ERROR_NAME,
    };
  }

  render() {
    const { children, onGoBack } = this.props;
    if (!this.state.hasFailed) return children;

    const backButton = onGoBack && (
      <Button label="Go back" variant="link" onPress={onGoBack} />
    );
    if (this.state.isScriptError)
      return <ScriptFailurePage>{backButton}</ScriptFailurePage>;
    return (
      <MessagePage
        title="This screen could not be shown"
        message="Your unsent work is safe. Try again, or close Townkeep and open it again."
      >
        <Button
          label="Try again"
          icon="refresh"
          onPress={() => this.setState({ hasFailed: false })}
        />
        {backButton}
      </MessagePage>
    );
  }
}
