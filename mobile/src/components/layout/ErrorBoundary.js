import { Component } from "react";

import Button from "../ui/Button";
import MessagePage from "./MessagePage";

/** Keeps a rendering error or a script chunk that failed to load from blanking the app. */
export default class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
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
      </MessagePage>
    );
  }
}
