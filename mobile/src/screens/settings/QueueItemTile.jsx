import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import IconTile from "../../components/ui/IconTile.jsx";
import { useFileUri } from "../../hooks/useFileUri.js";
import { RADIUS, SIZES } from "../../styles/index.js";

const ICONS_BY_KIND = {
  pin: "map-marker-outline",
  history: "clipboard-text-outline",
  photo: "image-outline",
  video: "video-outline",
  tag: "tag-outline",
  message: "message-text-outline",
  task: "clipboard-check-outline",
  timesheet: "clock-outline",
};

/** The thumbnail of an upload, which is its first file, or else the icon of the item's kind. */
export default function QueueItemTile({ item }) {
  const { uri } = useFileUri(item.uploads[0], { isUploaded: false });
  if (uri) return <Image source={{ uri }} style={styles.thumbnail} />;
  return (
    <IconTile
      icon={ICONS_BY_KIND[item.kind] ?? "cloud-upload-outline"}
      tone={item.state === "failed" ? "danger" : "primary"}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: SIZES.tile, height: SIZES.tile, borderRadius: RADIUS.button },
});
