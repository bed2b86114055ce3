import { difference } from "es-toolkit";
import { useWatch } from "react-hook-form";
import Banner from "../../../components/ui/Banner.jsx";

/** Warns when the form's values would end some of `member`'s drawing grants. */
export default function LostDrawingsBanner({ control, member }) {
  const [role, siteIds] = useWatch({ control, name: ["role", "site_ids"] });
  const losesSite = difference(member.permissions.site_ids, siteIds).length > 0;
  if (role !== "operative" || member.drawing_ids.length === 0 || !losesSite) return null;
  return (
    <Banner
      rounded
      icon="alert-outline"
      message="Taking away a site also revokes their drawings on it."
    />
  );
}
