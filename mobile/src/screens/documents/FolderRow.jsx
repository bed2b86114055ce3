import { useNavigation } from "@react-navigation/native";
import { formatCount } from "@threadmark/domain";
import ListRow from "../../components/ui/ListRow.jsx";
import { useFolderCount } from "../../hooks/useFolderCounts.js";
import { DOCUMENT_ROUTES } from "./routeNames.js";

// Keeps the row's height until its count arrives.
const BLANK_SUBTITLE = "\u00a0";

function describeCount(count) {
  if (count === undefined) return BLANK_SUBTITLE;
  return count === 0 ? "No documents" : formatCount(count, "document");
}

/** Without a `knownCount` the row reads its own, so a long list counts only the rows that it mounts. */
export default function FolderRow({ folder: { title, icon, filter }, knownCount, countRevision }) {
  const navigation = useNavigation();
  const ownCount = useFolderCount(filter, knownCount === undefined ? countRevision : 0);
  const count = knownCount ?? ownCount;
  return (
    <ListRow
      icon={icon}
      iconTone={count === 0 ? "neutral" : "primary"}
      title={title}
      subtitle={describeCount(count)}
      onPress={() => navigation.navigate(DOCUMENT_ROUTES.Folder, { title, filter })}
    />
  );
}
