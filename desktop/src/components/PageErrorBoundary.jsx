import { getErrorMessage } from "@threadmark/domain";
import { Button } from "primereact/button";
import { Component } from "react";
import EmptyState from "./EmptyState.jsx";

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
      <EmptyState
        icon="exclamation-circle"
        tone="danger"
        title="This page could not be shown"
        message={getErrorMessage(error)}
      >
        <Button label="Reload" icon="pi pi-refresh" onClick={() => window.location.reload()} />
      </EmptyState>
    );
  }
}
