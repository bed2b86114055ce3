import EmptyState from "../../components/ui/EmptyState.jsx";
import ScrollBody from "../../components/ui/ScrollBody.jsx";
import AppScreen from "../shared/AppScreen.jsx";

/** Replaces an admin's screen when their role or sites change while it is open. */
export default function RestrictedScreen({ title }) {
  return (
    <AppScreen title={title}>
      <ScrollBody>
        <EmptyState
          icon="lock-outline"
          title="Your access has changed"
          message="You can no longer open this page. Ask your company admin if you need it."
        />
      </ScrollBody>
    </AppScreen>
  );
}
