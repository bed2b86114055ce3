import { getErrorMessage } from "@threadmark/domain";
import { Component } from "react";
import ReloadState from "./ReloadState.jsx";

/** Keeps the navigation on screen when a page fails to render. */
export default class PageErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return (
      <ReloadState
        icon="exclamation-circle"
        tone="danger"
        title="This page could not be shown"
        message={getErrorMessage(error)}
      />
    );
  }
}
