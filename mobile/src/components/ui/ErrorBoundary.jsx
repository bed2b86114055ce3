import { Component } from "react";
import EmptyState from "./EmptyState.jsx";
import Logo from "./Logo.jsx";
import Screen from "./Screen.jsx";
import ScrollBody from "./ScrollBody.jsx";

/** Catches a fault in rendering. Drafts and the sync queue live outside it, and carry on. */
export default class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen variant="brand" title="Threadmark" leading={<Logo />}>
        <ScrollBody>
          <EmptyState
            icon="alert-circle-outline"
            tone="danger"
            title="Something went wrong"
            message="Your drafts and unsent work are safe on this phone. Restart to carry on."
            action={{
              label: "Restart",
              icon: "restart",
              onPress: () => this.setState({ hasFailed: false }),
            }}
          />
        </ScrollBody>
      </Screen>
    );
  }
}
