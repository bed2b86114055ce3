import { AppError, getErrorMessage, MAX_MEDIA_PER_HISTORY } from "@threadmark/domain";
import { useImperativeHandle, useLayoutEffect, useRef, useState } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import AppText from "../../components/ui/AppText.jsx";
import Banner from "../../components/ui/Banner.jsx";
import Icon from "../../components/ui/Icon.jsx";
import PressableArea from "../../components/ui/PressableArea.jsx";
import { useAction } from "../../hooks/useAction.js";
import { useMediaCapture } from "../../hooks/useMediaCapture.js";
import { MAX_FIXED_FONT_SCALE, RADIUS, SPACING, useAppTheme } from "../../styles/index.js";
import CameraOverlay from "./CameraOverlay.jsx";
import MediaTileGrid, { MediaTile, TILE_STYLE } from "./MediaTileGrid.jsx";
import MediaViewer from "./MediaViewer.jsx";

/** With `isFullWidth`, it is a row under the grid, and otherwise the grid's last tile. */
function AddTile({ label, text, isFullWidth, isBusy, onPress }) {
  const { tint, accent } = useAppTheme().tones.primary;
  return (
    <PressableArea
      label={`Add to ${label}`}
      aria-busy={isBusy}
      disabled={isBusy}
      style={[
        isFullWidth ? styles.addRow : TILE_STYLE,
        styles.addTile,
        { backgroundColor: tint, borderColor: accent },
      ]}
      onPress={onPress}
    >
      {isBusy ? (
        <ActivityIndicator color={accent} />
      ) : (
        <Icon name="camera-plus-outline" size={28} tone="primary" />
      )}
      <AppText variant="labelStrong" tone="primary" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
        {isBusy ? "Adding…" : text}
      </AppText>
    </PressableArea>
  );
}

/**
 * The items of a draft's whole `media` list that belong to the photo field `fieldKey`, or with null
 * its general photos and video. `onAdd`, `onChange` and `onRemove` take one item and may return a
 * promise. `ref.openCamera({ isQuick })` opens the camera from code, and
 * `ref.waitForImport()` resolves once no gallery import is running.
 */
export default function MediaCaptureGrid({
  ref,
  media,
  fieldKey = null,
  label,
  onAdd,
  onChange,
  onRemove,
}) {
  const { pickCaptures, storeCapture, removeMediaFiles } = useMediaCapture();
  const [cameraOptions, setCameraOptions] = useState(null);
  const [openIndex, setOpenIndex] = useState(null);
  const items = media.filter((item) => item.field_key === fieldKey);
  const remainingCount = MAX_MEDIA_PER_HISTORY - media.length;
  const includeVideos = fieldKey === null;

  // Storing takes a while, during which the draft changes.
  const latest = useRef(null);
  useLayoutEffect(() => {
    latest.current = { onAdd, remainingCount };
  });

  const lastImport = useRef(null);
  useImperativeHandle(ref, () => ({
    openCamera: (options = {}) => remainingCount > 0 && setCameraOptions(options),
    waitForImport: async () => void (await lastImport.current),
  }));

  async function addCapture(capture) {
    const item = await storeCapture(capture, fieldKey);
    if (latest.current.remainingCount <= 0) {
      await removeMediaFiles([item]);
      throw new AppError("media_limit", `The draft has ${MAX_MEDIA_PER_HISTORY} media items`);
    }
    await latest.current.onAdd(item);
  }

  // One unusable file must not cost the user the others that they chose.
  const galleryImport = useAction(async () => {
    const captures = await pickCaptures({ limit: remainingCount, includeVideos });
    if (captures.length > 0) setCameraOptions(null);
    const errors = [];
    for (const capture of captures) await addCapture(capture).catch((error) => errors.push(error));
    if (errors.length > 0) throw errors[0];
  });

  async function handleOpenGallery() {
    lastImport.current = galleryImport.run();
    if ((await lastImport.current).error) setCameraOptions(null);
  }

  async function handleRemove(item) {
    await onRemove(item);
    setOpenIndex(null);
    await removeMediaFiles([item]);
  }

  function handleAddPress() {
    galleryImport.clearError();
    setCameraOptions({});
  }

  const isLastRowFull = items.length % 2 === 0;
  const addText = includeVideos ? "Add a photo or video" : "Add a photo";
  const addTile = remainingCount > 0 && (
    <AddTile
      label={label}
      text={isLastRowFull ? addText : "Add"}
      isFullWidth={isLastRowFull}
      isBusy={galleryImport.isRunning}
      onPress={handleAddPress}
    />
  );

  return (
    <>
      {items.length > 0 && (
        <MediaTileGrid>
          {items.map((item, index) => (
            <MediaTile
              key={item.id}
              media={item}
              index={index}
              onPress={() => setOpenIndex(index)}
            />
          ))}
          {!isLastRowFull && addTile}
        </MediaTileGrid>
      )}
      {isLastRowFull && addTile}
      {remainingCount <= 0 && (
        <AppText variant="caption" tone="secondary">
          {getErrorMessage({ code: "media_limit" })}
        </AppText>
      )}
      {galleryImport.error && (
        <Banner
          rounded
          tone="danger"
          icon="alert-circle-outline"
          title="Not everything was added."
          message={getErrorMessage(galleryImport.error)}
        />
      )}
      {cameraOptions && (
        <CameraOverlay
          title={label}
          subtitle={`Room for ${remainingCount} more`}
          isQuick={cameraOptions.isQuick}
          includeVideos={includeVideos}
          canAddAnother={remainingCount > 1}
          onKeep={addCapture}
          onOpenGallery={handleOpenGallery}
          onClose={() => setCameraOptions(null)}
        />
      )}
      {openIndex !== null && (
        <MediaViewer
          media={items}
          initialIndex={openIndex}
          onChange={onChange}
          onRemove={handleRemove}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  addRow: { padding: SPACING.md, borderRadius: RADIUS.input },
  addTile: {
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    borderWidth: 1,
    borderStyle: "dashed",
  },
});
