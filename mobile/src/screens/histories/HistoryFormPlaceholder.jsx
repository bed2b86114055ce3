import ActionFooter from "../../components/ui/ActionFooter.jsx";
import Button from "../../components/ui/Button.jsx";
import ListStateView from "../../components/ui/ListStateView.jsx";
import ScrollBody from "../../components/ui/ScrollBody.jsx";
import { useRoundNavigation } from "../rounds/useRoundNavigation.js";
import AppScreen from "../shared/AppScreen.jsx";
import FormSkeleton from "./FormSkeleton.jsx";

/** Stands in for the form while its pin or its template is loading or cannot be had. */
export default function HistoryFormPlaceholder({ context, params, onRoundFinish }) {
  const roundNavigation = useRoundNavigation(params, onRoundFinish);
  const { list, pin } = context;
  const canSkip = roundNavigation.isInRound && list.status !== "loading";

  return (
    <AppScreen
      title="Add history"
      subtitle={pin?.asset_ref}
      footer={
        canSkip && (
          <ActionFooter>
            <Button label="Skip this pin" onPress={roundNavigation.skipPin} />
          </ActionFooter>
        )
      }
    >
      <ScrollBody>
        <ListStateView
          isEmpty
          list={list}
          skeleton={<FormSkeleton />}
          empty={{
            icon: "clipboard-alert-outline",
            title: pin ? "Its template is not on this phone" : "This pin is not available",
            message: "Connect and try again. Any draft is kept.",
            action: {
              label: "Retry",
              icon: "refresh",
              variant: "outline",
              onPress: () => list.refresh(),
            },
          }}
        />
      </ScrollBody>
    </AppScreen>
  );
}
