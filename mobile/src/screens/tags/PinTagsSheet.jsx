import { formatTag, formatTagCode, TAG_KIND_LABELS } from "@threadmark/domain";
import { useState } from "react";
import BottomSheet from "../../components/dialogs/BottomSheet.jsx";
import ConfirmDialog from "../../components/dialogs/ConfirmDialog.jsx";
import IconButton from "../../components/ui/IconButton.jsx";
import ListRow from "../../components/ui/ListRow.jsx";
import { useToast } from "../../components/ui/useToast.js";
import { useAction } from "../../hooks/useAction.js";
import { useTags } from "../../hooks/useTags.js";

const KIND_ICONS = { label: "tag-outline", qr: "qrcode", nfc: "nfc" };
const SYNC_STATE_LABELS = { waiting: "Waiting to sync", failed: "Failed to sync" };

export default function PinTagsSheet({ pin, tags, onDismiss }) {
  const showToast = useToast();
  const { detachTag } = useTags();
  const [selectedTag, setSelectedTag] = useState(null);
  const removal = useAction(async () => {
    await detachTag(pin, selectedTag);
    showToast(`Tag removed from ${pin.asset_ref}`);
    onDismiss();
  });

  return (
    <>
      <BottomSheet visible title={`Tags on ${pin.asset_ref}`} onDismiss={onDismiss}>
        {tags.map((tag) => (
          <ListRow
            key={tag.id}
            icon={KIND_ICONS[tag.kind]}
            title={formatTagCode(tag.code)}
            subtitle={[TAG_KIND_LABELS[tag.kind], SYNC_STATE_LABELS[tag.sync_state]]
              .filter(Boolean)
              .join(" · ")}
            action={
              <IconButton
                icon="trash-can-outline"
                tone="danger"
                label={`Remove ${formatTag(tag)}`}
                onPress={() => setSelectedTag(tag)}
              />
            }
          />
        ))}
      </BottomSheet>
      <ConfirmDialog
        visible={selectedTag !== null}
        destructive
        title="Remove this tag?"
        message={`Scanning it will no longer open ${pin.asset_ref}. The pin and its histories stay.`}
        confirmLabel="Remove tag"
        busy={removal.isRunning}
        error={removal.error}
        onConfirm={removal.run}
        onDismiss={() => setSelectedTag(null)}
      />
    </>
  );
}
