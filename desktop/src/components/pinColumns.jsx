import PinRecordButton from "./pin/PinRecordButton.jsx";
import TwoLineCell from "./TwoLineCell.jsx";

export const ASSET_COLUMN = {
  header: "Asset",
  field: "asset_ref",
  body: (row) => (
    <TwoLineCell caption={row.description}>
      <PinRecordButton pinId={row.id}>{row.asset_ref}</PinRecordButton>
    </TwoLineCell>
  ),
};

export const LOCATION_COLUMN = {
  header: "Location",
  field: "building_name",
  body: (row) => <TwoLineCell caption={row.floor_name}>{row.building_name}</TwoLineCell>,
};
