import { getFloorCode } from "@threadmark/domain";
import { orderBy } from "es-toolkit";
import { useState } from "react";
import IconTile from "../../components/ui/IconTile.jsx";
import StatusSummaryCard from "../../components/ui/StatusSummaryCard.jsx";
import { usePinSummaries } from "../../hooks/usePinSummaries.js";
import { useSiteHierarchy } from "../../hooks/useSiteHierarchy.js";
import { ROUTES } from "../../navigation/routeNames.js";
import DownloadCard from "../downloads/DownloadCard.jsx";
import AddLocationDialog from "./AddLocationDialog.jsx";
import { describeChildren } from "./describeChildren.js";
import LocationListScreen from "./LocationListScreen.jsx";
import StartRoundButton from "./StartRoundButton.jsx";
import { useLocationMenuItems } from "./useLocationMenuItems.js";

/** The floor above the highest, so that a tower is entered with one tap a floor. */
function suggestNextFloor([highestFloor]) {
  const level = highestFloor ? highestFloor.level + 1 : 0;
  return { level, name: level === 0 ? "Ground floor" : `Floor ${level}` };
}

export default function BuildingScreen({ navigation, route }) {
  const { site_id, building_id } = route.params;
  const { site, building, floors, drawings, list } = useSiteHierarchy(route.params);
  const { list: summaryList, getSummary } = usePinSummaries(site_id);
  const menuItems = useLocationMenuItems(route.params);
  const [isAdding, setIsAdding] = useState(false);
  const buildingFloors = orderBy(
    floors.filter((floor) => floor.building_id === building_id),
    ["level"],
    ["desc"],
  );

  const getRowProps = ({ id, level }) => ({
    leading: <IconTile tone="neutral" text={getFloorCode(level)} />,
    details: describeChildren(
      drawings.filter((drawing) => drawing.floor_id === id),
      "drawing",
    ),
    summary: getSummary("floor_id", id),
  });

  return (
    <LocationListScreen
      title={building?.name ?? "Building"}
      subtitle={site?.name}
      menuItems={menuItems}
      collection="floors"
      heading="Floors"
      locations={buildingFloors}
      list={list}
      summaryList={summaryList}
      header={
        <>
          <StatusSummaryCard summary={getSummary("building_id", building_id)}>
            <StartRoundButton site_id={site_id} building_id={building_id} />
          </StatusSummaryCard>
          <DownloadCard site_id={site_id} building_id={building_id} />
        </>
      }
      getRowProps={getRowProps}
      onOpen={({ id }) => navigation.navigate(ROUTES.Floor, { site_id, floor_id: id })}
      addAction={{ label: "Add floor", icon: "plus", onPress: () => setIsAdding(true) }}
      empty={{
        icon: "layers-outline",
        title: "No floors yet",
        adminMessage: "Add this building's floors, then upload a plan for each.",
        message: "Floors appear here when an admin adds them.",
      }}
    >
      {isAdding && (
        <AddLocationDialog
          collection="floors"
          parentIds={{ building_id }}
          initialValues={suggestNextFloor(buildingFloors)}
          onDismiss={() => setIsAdding(false)}
        />
      )}
    </LocationListScreen>
  );
}
