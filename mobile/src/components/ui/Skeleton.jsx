import { View } from "react-native";
import { useAppTheme } from "../../styles/index.js";

export default function Skeleton({ width = "100%", height = 14, radius = 6, style }) {
  const { colors } = useAppTheme();
  return (
    <View style={[{ width, height, borderRadius: radius, backgroundColor: colors.track }, style]} />
  );
}
