import ListStateView from "../../components/ui/ListStateView.jsx";
import ScrollBody from "../../components/ui/ScrollBody.jsx";
import { useSiteHierarchy } from "../../hooks/useSiteHierarchy.js";
import AppScreen from "../shared/AppScreen.jsx";
import DrawingViewer from "./DrawingViewer.jsx";
import PlanSkeleton from "./PlanSkeleton.jsx";

/**
 * Params: `site_id` and `drawing_id`; `focus_pin_id` to highlight a pin, with `is_moving` to move it;
 * `view` ("list" or "search") in place of the plan.
 */
export default function DrawingViewerScreen({ route }) {
  const { site_id, drawing_id } = route.params;
  const hierarchy = useSiteHierarchy({ site_id, drawing_id });

  if (hierarchy.drawing && hierarchy.floor) {
    return <DrawingViewer key={drawing_id} hierarchy={hierarchy} params={route.params} />;
  }
  return (
    <AppScreen title="Drawing">
      <ScrollBody>
        <ListStateView
          list={hierarchy.list}
          isEmpty
          skeleton={<PlanSkeleton />}
          empty={{
            icon: "lock-outline",
            title: "Drawing not available",
            message: "You do not have access to this drawing. Ask your admin.",
          }}
        />
      </ScrollBody>
    </AppScreen>
  );
}

// From iOS 26 a swipe anywhere goes back, which would take over dragging the plan.
DrawingViewerScreen.navigationOptions = { fullScreenGestureEnabled: false };
