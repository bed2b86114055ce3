import { useNavigation } from "@react-navigation/native";
import { isAdmin } from "@threadmark/domain";
import { useSession } from "../../hooks/useSession.js";
import { ROUTES } from "../../navigation/routeNames.js";

/** The header menu of a site, building or floor, given its route's `params`. */
export function useLocationMenuItems(params) {
  const navigation = useNavigation();
  const { membership } = useSession();
  return [
    {
      label: "Site messages",
      icon: "message-text-outline",
      onPress: () => navigation.navigate(ROUTES.Thread, { site_id: params.site_id }),
    },
    isAdmin(membership) && {
      label: "Drawing access",
      icon: "account-key-outline",
      onPress: () => navigation.navigate(ROUTES.DrawingAccess, params),
    },
  ];
}
