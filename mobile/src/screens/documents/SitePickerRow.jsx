import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import ListRow from "../../components/ui/ListRow.jsx";
import SiteSheet from "../shared/SiteSheet.jsx";
import { DOCUMENT_ROUTES } from "./routeNames.js";

const TITLE = "Choose a site";

/** Stands for the site folders when there are too many to list. */
export default function SitePickerRow() {
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const openFolder = (site_id, { label }) =>
    navigation.navigate(DOCUMENT_ROUTES.Folder, { title: label, filter: { site_id } });

  return (
    <>
      <ListRow
        icon="office-building-outline"
        title={TITLE}
        subtitle="Each has its own folder"
        onPress={() => setIsSheetVisible(true)}
      />
      <SiteSheet
        visible={isSheetVisible}
        title={TITLE}
        onSelect={openFolder}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}
