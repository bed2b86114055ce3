import { useState } from "react";
import ConfirmDialog from "../../components/dialogs/ConfirmDialog.jsx";
import { useCommand } from "../../hooks/useCommand.js";

/** `newest` is the family's newest version, if it has one. */
export default function PublishDialog({ draft, template, newest, onPublished, onDismiss }) {
  const publishing = useCommand("publishTemplate");
  // A version that arrives while this is open counts only once the server has refused a publish, so
  // that the admin is always told of it first.
  const [unseenVersion, setUnseenVersion] = useState(
    newest?.version > draft.base_version ? newest : null,
  );
  const expectedVersion = unseenVersion?.version ?? draft.base_version;

  async function handleConfirm() {
    const { result, error } = await publishing.run({
      template_family_id: draft.template_family_id,
      expected_version: expectedVersion,
      template,
    });
    if (result) onPublished(result);
    else if (error.code === "template_version_conflict") {
      publishing.clearError();
      setUnseenVersion(error.details);
    }
  }

  return (
    <ConfirmDialog
      visible
      destructive={Boolean(unseenVersion)}
      title={`Publish version ${expectedVersion + 1}?`}
      message={
        unseenVersion
          ? `${unseenVersion.published_by_name} published version ${expectedVersion} while you were editing. Yours does not have their changes, and would be used in its place.`
          : "New histories will use it. Histories that are already started keep their version."
      }
      confirmLabel={unseenVersion ? "Publish anyway" : "Publish now"}
      busy={publishing.isRunning}
      error={publishing.error}
      onConfirm={handleConfirm}
      onDismiss={onDismiss}
    />
  );
}
