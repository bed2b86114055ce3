import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import FullScreenOverlay from "../../components/media/FullScreenOverlay.jsx";
import OverlayHeader from "../../components/media/OverlayHeader.jsx";
import ZoomableFrame from "../../components/media/ZoomableFrame.jsx";

// expo-image decodes to its view's size. A view this much larger, scaled down, stays sharp when
// zoomed, and still bounds the bitmap of an image of any size.
const OVERSAMPLING = 3;

export default function DocumentImageViewer({ uri, title, onClose }) {
  const { width, height } = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(width / height);
  return (
    <FullScreenOverlay label={title}>
      <OverlayHeader title={title} onClose={onClose} />
      <ZoomableFrame aspectRatio={aspectRatio}>
        <Image
          accessibilityLabel={title}
          source={{ uri }}
          contentFit="contain"
          style={styles.image}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        />
      </ZoomableFrame>
    </FullScreenOverlay>
  );
}

const styles = StyleSheet.create({
  image: {
    position: "absolute",
    width: `${OVERSAMPLING * 100}%`,
    height: `${OVERSAMPLING * 100}%`,
    transformOrigin: "top left",
    transform: [{ scale: 1 / OVERSAMPLING }],
  },
});
