import { SITE_LEVELS } from "@threadmark/domain";
import { useCommand } from "../../hooks/useCommand.js";
import LocationDialog from "./LocationDialog.jsx";

const COMMAND_NAMES = { sites: "createSite", buildings: "createBuilding", floors: "createFloor" };

export default function AddLocationDialog({
  collection,
  parentIds,
  initialValues = {},
  onDismiss,
}) {
  const command = useCommand(COMMAND_NAMES[collection]);
  return (
    <LocationDialog
      collection={collection}
      title={`New ${SITE_LEVELS[collection].entity}`}
      initialValues={initialValues}
      command={command}
      onSubmit={(details) => command.run({ ...parentIds, ...details })}
      onDismiss={onDismiss}
    />
  );
}
