import { sitesQuery } from "@threadmark/api";
import { useState } from "react";
import { useList } from "../../hooks/useList.js";
import { usePinSummaries } from "../../hooks/usePinSummaries.js";
import { useSession } from "../../hooks/useSession.js";
import { ROUTES } from "../../navigation/routeNames.js";
import AddLocationDialog from "./AddLocationDialog.jsx";
import LocationListScreen from "./LocationListScreen.jsx";
import { sortByName } from "./sortByName.js";

export default function SitesScreen({ navigation }) {
  const { company } = useSession();
  const sites = useList(sitesQuery);
  const summaries = usePinSummaries();
  const [isAdding, setIsAdding] = useState(false);

  return (
    <LocationListScreen
      title="Sites"
      subtitle={company.name}
      collection="sites"
      locations={sortByName(sites.rows)}
      list={sites}
      summaryList={summaries.list}
      getRowProps={(site) => ({
        icon: "office-building-outline",
        details: site.address,
        summary: summaries.getSummary("site_id", site.id),
      })}
      onOpen={(site) => navigation.navigate(ROUTES.Site, { site_id: site.id })}
      addAction={{ label: "Add site", icon: "plus", onPress: () => setIsAdding(true) }}
      empty={{
        icon: "office-building-outline",
        title: "No sites yet",
        adminMessage:
          "A site is an estate or an address. Add one, then its buildings, floors and plans.",
        message: "Sites appear here when an admin gives you access.",
      }}
    >
      {isAdding && <AddLocationDialog collection="sites" onDismiss={() => setIsAdding(false)} />}
    </LocationListScreen>
  );
}
