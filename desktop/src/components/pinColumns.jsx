import { Link } from "react-router-dom";
import { buildSearch } from "../hooks/useFilters.js";
import TwoLineCell from "./TwoLineCell.jsx";

/** Opens a pin in the compliance report. */
function PinLink({ pin }) {
  const { id: pin_id, site_id, building_id, floor_id, asset_ref: search } = pin;
  return (
    <Link
      className="asset-link"
      to={`/compliance${buildSearch({ site_id, building_id, floor_id, search, pin_id })}`}
    >
      {pin.asset_ref}
    </Link>
  );
}

export const ASSET_COLUMN = {
  header: "Asset",
  field: "asset_ref",
  body: (row) => (
    <TwoLineCell caption={row.description}>
      <PinLink pin={row} />
    </TwoLineCell>
  ),
};

export const LOCATION_COLUMN = {
  header: "Location",
  field: "building_name",
  body: (row) => <TwoLineCell caption={row.floor_name}>{row.building_name}</TwoLineCell>,
};
