import { useState } from "react";
import StatusSummaryCard from "../../components/ui/StatusSummaryCard.jsx";
import { usePinSummaries } from "../../hooks/usePinSummaries.js";
import { useSiteHierarchy } from "../../hooks/useSiteHierarchy.js";
import { ROUTES } from "../../navigation/routeNames.js";
import DownloadCard from "../downloads/DownloadCard.jsx";
import AddLocationDialog from "./AddLocationDialog.jsx";
import { describeChildren } from "./describeChildren.js";
import LocationListScreen from "./LocationListScreen.jsx";
import { sortByName } from "./sortByName.js";
import { useLocationMenuItems } from "./useLocationMenuItems.js";

export default function SiteScreen({ navigation, route }) {
  const { site_id } = route.params;
  const { site, buildings, floors, list } = useSiteHierarchy(route.params);
  const { list: summaryList, getSummary } = usePinSummaries(site_id);
  const menuItems = useLocationMenuItems(route.params);
  const [isAdding, setIsAdding] = useState(false);

  const getRowProps = ({ id }) => ({
    icon: "domain",
    details: describeChildren(
      floors.filter((floor) => floor.building_id === id),
      "floor",
    ),
    summary: getSummary("building_id", id),
  });

  return (
    <LocationListScreen
      title={site?.name ?? "Site"}
      subtitle={site?.address}
      menuItems={menuItems}
      collection="buildings"
      heading="Buildings"
      locations={sortByName(buildings)}
      list={list}
      summaryList={summaryList}
      header={
        <>
          <StatusSummaryCard summary={getSummary("site_id", site_id)} />
          <DownloadCard site_id={site_id} />
        </>
      }
      getRowProps={getRowProps}
      onOpen={({ id }) => navigation.navigate(ROUTES.Building, { site_id, building_id: id })}
      addAction={{ label: "Add building", icon: "plus", onPress: () => setIsAdding(true) }}
      empty={{
        icon: "domain",
        title: "No buildings yet",
        adminMessage: "Add each block or building on this site.",
        message: "Buildings appear here when an admin adds them.",
      }}
    >
      {isAdding && (
        <AddLocationDialog
          collection="buildings"
          parentIds={{ site_id }}
          onDismiss={() => setIsAdding(false)}
        />
      )}
    </LocationListScreen>
  );
}
