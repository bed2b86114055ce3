import { isDrawingExpired } from "@threadmark/domain";
import Badge from "../../components/ui/Badge.jsx";
import StatusSummaryCard from "../../components/ui/StatusSummaryCard.jsx";
import { useNow } from "../../hooks/useClock.js";
import { usePinSummaries } from "../../hooks/usePinSummaries.js";
import { useSiteHierarchy } from "../../hooks/useSiteHierarchy.js";
import { ROUTES } from "../../navigation/routeNames.js";
import StartRoundButton from "./StartRoundButton.jsx";
import LocationListScreen from "./LocationListScreen.jsx";
import { sortByName } from "./sortByName.js";
import { useLocationMenuItems } from "./useLocationMenuItems.js";

export default function FloorScreen({ navigation, route }) {
  const { site_id, floor_id } = route.params;
  // The building's screen, beneath this one, already has the site's lists live.
  const { buildings, floors, drawings, list } = useSiteHierarchy({ site_id });
  const floor = floors.find(({ id }) => id === floor_id);
  const building = buildings.find(({ id }) => id === floor?.building_id);
  const { list: summaryList, getSummary } = usePinSummaries(site_id);
  const menuItems = useLocationMenuItems(route.params);
  const now = useNow();

  const getRowProps = (drawing) => ({
    icon: "floor-plan",
    details: drawing.revision_number > 1 && `Revision ${drawing.revision_number}`,
    summary: getSummary("drawing_id", drawing.id),
    badge: isDrawingExpired(drawing, now) && (
      <Badge tone="warning" icon="lock-clock" label="Expired" />
    ),
  });

  return (
    <LocationListScreen
      title={floor?.name ?? "Floor"}
      subtitle={building?.name}
      menuItems={menuItems}
      collection="drawings"
      heading="Drawings"
      locations={sortByName(drawings.filter((drawing) => drawing.floor_id === floor_id))}
      list={list}
      summaryList={summaryList}
      header={
        <StatusSummaryCard summary={getSummary("floor_id", floor_id)}>
          <StartRoundButton site_id={site_id} floor_id={floor_id} />
        </StatusSummaryCard>
      }
      getRowProps={getRowProps}
      onOpen={({ id }) => navigation.navigate(ROUTES.DrawingViewer, { site_id, drawing_id: id })}
      addAction={{
        label: "Upload drawing",
        icon: "tray-arrow-up",
        onPress: () => navigation.navigate(ROUTES.DrawingUpload, { site_id, floor_id }),
      }}
      empty={{
        icon: "floor-plan",
        title: "No drawings yet",
        adminMessage: "Upload this floor's plan to start dropping pins. PDF or image, up to 25 MB.",
        message: "Drawings appear here when an admin gives you access. Pull down to refresh.",
      }}
    />
  );
}
