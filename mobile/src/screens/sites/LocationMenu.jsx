import { getErrorMessage, SITE_LEVELS } from "@threadmark/domain";
import { useState } from "react";
import ConfirmDialog from "../../components/dialogs/ConfirmDialog.jsx";
import MenuSheet from "../../components/dialogs/MenuSheet.jsx";
import { useToast } from "../../components/ui/useToast.js";
import { useCommand } from "../../hooks/useCommand.js";
import LocationDialog from "./LocationDialog.jsx";

/** Edit, archive and restore for `location`. The menu is open while that is set. */
export default function LocationMenu({ collection, location, onDismiss }) {
  const { entity } = SITE_LEVELS[collection];
  const updateCommand = useCommand("updateLocation");
  const archiveCommand = useCommand("setLocationArchived");
  const showToast = useToast();
  const [locationToEdit, setLocationToEdit] = useState(null);
  const [locationToArchive, setLocationToArchive] = useState(null);

  async function handleRestore() {
    const { error } = await archiveCommand.run({ collection, id: location.id, archived: false });
    showToast(error ? getErrorMessage(error) : `${location.name} restored`);
  }

  async function handleArchive() {
    const { error } = await archiveCommand.run({
      collection,
      id: locationToArchive.id,
      archived: true,
    });
    if (!error) setLocationToArchive(null);
  }

  function handleOpenArchive() {
    archiveCommand.clearError();
    setLocationToArchive(location);
  }

  const menuItems = [
    { label: `Edit ${entity}`, icon: "pencil-outline", onPress: () => setLocationToEdit(location) },
    location?.archived
      ? { label: `Restore ${entity}`, icon: "archive-arrow-up-outline", onPress: handleRestore }
      : {
          label: `Archive ${entity}`,
          icon: "archive-outline",
          destructive: true,
          onPress: handleOpenArchive,
        },
  ];

  return (
    <>
      <MenuSheet
        visible={location !== null}
        title={location?.name}
        items={menuItems}
        onDismiss={onDismiss}
      />
      {locationToEdit && (
        <LocationDialog
          collection={collection}
          title={`Edit ${entity}`}
          initialValues={locationToEdit}
          command={updateCommand}
          onSubmit={(details) => updateCommand.run({ collection, id: locationToEdit.id, details })}
          onDismiss={() => setLocationToEdit(null)}
        />
      )}
      {locationToArchive && (
        <ConfirmDialog
          visible
          destructive
          title={`Archive this ${entity}?`}
          message={`${locationToArchive.name} and its pins leave the lists and the compliance figures. Nothing is deleted, and you can restore it.`}
          confirmLabel="Archive"
          busy={archiveCommand.isRunning}
          error={archiveCommand.error}
          onConfirm={handleArchive}
          onDismiss={() => setLocationToArchive(null)}
        />
      )}
    </>
  );
}
