import { useEventListener } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";

export default function VideoPlayer({ uri, style, onError }) {
  const player = useVideoPlayer(uri, (newPlayer) => newPlayer.play());
  useEventListener(player, "statusChange", ({ status }) => {
    if (status === "error") onError();
  });
  return <VideoView player={player} style={style} contentFit="contain" nativeControls />;
}
