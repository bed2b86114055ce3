import ListStateView from "../../components/ui/ListStateView.jsx";
import ScrollBody from "../../components/ui/ScrollBody.jsx";
import { combineLists } from "../../hooks/useList.js";
import { usePinRecord } from "../../hooks/usePinRecord.js";
import { useSiteHierarchy } from "../../hooks/useSiteHierarchy.js";
import AppScreen from "../shared/AppScreen.jsx";
import PinDetail from "./PinDetail.jsx";

export default function PinDetailScreen({ route }) {
  const { site_id, drawing_id, pin_id } = route.params;
  const hierarchy = useSiteHierarchy({ site_id, drawing_id });
  const { pin, list: pinList } = usePinRecord({ site_id, drawing_id, pin_id });
  const list = combineLists(hierarchy.list, pinList);

  if (pin && hierarchy.drawing)
    return <PinDetail key={pin.id} pin={pin} pinList={pinList} hierarchy={hierarchy} />;
  return (
    <AppScreen title="Pin">
      <ScrollBody>
        <ListStateView
          list={list}
          isEmpty
          empty={{
            icon: "map-marker-off-outline",
            title: "Pin not available",
            message: "It is not on this phone yet, or you no longer have access to its drawing.",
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
