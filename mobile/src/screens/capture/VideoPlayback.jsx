import { useState } from "react";
import { StyleSheet } from "react-native";
import EmptyState from "../../components/ui/EmptyState.jsx";
import ScrollBody from "../../components/ui/ScrollBody.jsx";
import { useServices } from "../../hooks/useServices.js";

/** Plays the file at `uri`. If the phone cannot decode it, `errorMessage` says what to do. */
export default function VideoPlayback({ uri, errorMessage }) {
  const { VideoPlayer } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  if (!hasFailed)
    return <VideoPlayer uri={uri} style={styles.player} onError={() => setHasFailed(true)} />;
  return (
    <ScrollBody>
      <EmptyState
        icon="video-off-outline"
        tone="warning"
        title="This phone cannot play the video"
        message={errorMessage}
      />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ player: { flex: 1 } });
