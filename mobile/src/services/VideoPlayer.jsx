import { useVideoPlayer, VideoView } from "expo-video";

export default function VideoPlayer({ uri, style }) {
  const player = useVideoPlayer(uri, (newPlayer) => newPlayer.play());
  return <VideoView player={player} style={style} contentFit="contain" nativeControls />;
}
