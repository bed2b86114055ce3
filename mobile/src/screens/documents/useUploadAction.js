import { useNavigation } from "@react-navigation/native";
import { isAdmin } from "@threadmark/domain";
import { useSession } from "../../hooks/useSession.js";
import { DOCUMENT_ROUTES } from "./routeNames.js";

/** The action that opens the upload form with `defaults` filled in, or null for other roles. */
export function useUploadAction(defaults) {
  const navigation = useNavigation();
  const { membership, isReadOnly } = useSession();
  if (!isAdmin(membership) || isReadOnly) return null;
  return {
    label: "Upload document",
    icon: "tray-arrow-up",
    onPress: () => navigation.navigate(DOCUMENT_ROUTES.Upload, { defaults }),
  };
}
