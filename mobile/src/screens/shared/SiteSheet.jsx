import { identity } from "es-toolkit";
import OptionSheet from "../../components/dialogs/OptionSheet.jsx";
import { useSiteOptions } from "../../hooks/useSiteOptions.js";

function OpenSiteSheet({ value, mapOptions = identity, ...sheetProps }) {
  const { list, options } = useSiteOptions(value);
  return (
    <OptionSheet
      visible
      list={list}
      options={mapOptions(options)}
      value={value}
      emptyMessage="No sites yet. An admin adds sites, and gives access to them."
      {...sheetProps}
    />
  );
}

/** An `OptionSheet` of the user's sites, which are read only while it is `visible`. */
export default function SiteSheet({ visible, ...props }) {
  return visible && <OpenSiteSheet {...props} />;
}
