import { formatDateTime, getErrorMessage } from "@threadmark/domain";
import { clamp } from "es-toolkit";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import ConfirmDialog from "../../components/dialogs/ConfirmDialog.jsx";
import FullScreenOverlay from "../../components/media/FullScreenOverlay.jsx";
import OverlayHeader from "../../components/media/OverlayHeader.jsx";
import Banner from "../../components/ui/Banner.jsx";
import Button from "../../components/ui/Button.jsx";
import IconButton from "../../components/ui/IconButton.jsx";
import { useAction } from "../../hooks/useAction.js";
import { useFileUri } from "../../hooks/useFileUri.js";
import { useServices } from "../../hooks/useServices.js";
import { useSession } from "../../hooks/useSession.js";
import { SIZES, SPACING } from "../../styles/index.js";
import { getUploadState } from "./getUploadState.js";
import MarkupEditor from "./MarkupEditor.jsx";
import MediaStage from "./MediaStage.jsx";

function describeOrigin({ source, captured_at }, timeZone) {
  const time = captured_at && formatDateTime(captured_at, timeZone);
  if (source === "camera") return `Taken ${time}`;
  return time ? `From the gallery · taken ${time}` : "From the gallery · date taken not known";
}

function MediaPage({ item, index, count, onMove, onChange, onRemove, onClose }) {
  const { sharing } = useServices();
  const { timeZone } = useSession();
  const file = useFileUri(item.storage_path, { isUploaded: getUploadState(item) === "uploaded" });
  const [isEditing, setIsEditing] = useState(false);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const [showMarkup, setShowMarkup] = useState(true);
  const share = useAction(() => sharing.shareFile(file.uri));
  const removal = useAction(() => onRemove(item));

  if (isEditing) {
    return (
      <MarkupEditor
        media={item}
        uri={file.uri}
        onSave={(markup) => onChange({ ...item, markup })}
        onClose={() => setIsEditing(false)}
      />
    );
  }

  return (
    <>
      <OverlayHeader
        title={`${item.kind === "video" ? "Video" : "Photo"} ${index + 1} of ${count}`}
        subtitle={describeOrigin(item, timeZone)}
        onClose={onClose}
      >
        <IconButton
          icon="share-variant-outline"
          label="Share"
          disabled={!file.uri}
          onPress={() => share.run()}
        />
        {onRemove && (
          <IconButton
            icon="trash-can-outline"
            label="Remove"
            tone="danger"
            onPress={() => setIsConfirmingRemoval(true)}
          />
        )}
      </OverlayHeader>
      {share.error && <Banner tone="danger" message={getErrorMessage(share.error)} />}
      <MediaStage media={item} file={file} showMarkup={showMarkup} onSwipe={onMove} />
      <View style={styles.footer}>
        {count > 1 && (
          <IconButton
            icon="chevron-left"
            label="Previous"
            disabled={index === 0}
            onPress={() => onMove(-1)}
          />
        )}
        <View style={styles.action}>
          {onChange && item.kind === "photo" && (
            <Button
              label="Mark up"
              variant="outline"
              icon="draw"
              disabled={!file.uri}
              onPress={() => setIsEditing(true)}
            />
          )}
          {!onChange && item.markup.length > 0 && (
            <Button
              label={showMarkup ? "Hide markup" : "Show markup"}
              variant="outline"
              icon={showMarkup ? "eye-off-outline" : "eye-outline"}
              onPress={() => setShowMarkup(!showMarkup)}
            />
          )}
        </View>
        {count > 1 && (
          <IconButton
            icon="chevron-right"
            label="Next"
            disabled={index === count - 1}
            onPress={() => onMove(1)}
          />
        )}
      </View>
      <ConfirmDialog
        visible={isConfirmingRemoval}
        destructive
        title={`Remove this ${item.kind}?`}
        message={
          item.source === "camera" ? "It is not kept anywhere else." : "It stays in your gallery."
        }
        confirmLabel="Remove"
        busy={removal.isRunning}
        error={removal.error}
        onConfirm={removal.run}
        onDismiss={() => setIsConfirmingRemoval(false)}
      />
    </>
  );
}

/** Full-screen photos and videos. A draft passes `onChange(item)` and `onRemove(item)` as well. */
export default function MediaViewer({ media, initialIndex, ...handlers }) {
  const [requestedIndex, setRequestedIndex] = useState(initialIndex);
  const clampIndex = (value) => clamp(value, 0, media.length - 1);
  const index = clampIndex(requestedIndex);
  if (media.length === 0) return null;

  return (
    <FullScreenOverlay label="Photos and video">
      <MediaPage
        key={media[index].id}
        item={media[index]}
        index={index}
        count={media.length}
        onMove={(step) => setRequestedIndex(clampIndex(index + step))}
        {...handlers}
      />
    </FullScreenOverlay>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.gutter },
  action: { flex: 1, minHeight: SIZES.control },
});
