import { useNavigation } from "@react-navigation/native";
import { formatCount } from "@threadmark/domain";
import ListRow from "../../components/ui/ListRow.jsx";
import { DOCUMENT_ROUTES } from "./routeNames.js";

export default function FolderRow({ folder: { title, icon, filter, documentCount } }) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={formatCount(documentCount, "document")}
      onPress={() => navigation.navigate(DOCUMENT_ROUTES.Folder, { title, filter })}
    />
  );
}
