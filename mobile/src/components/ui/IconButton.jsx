import { StyleSheet } from "react-native";
import { RADIUS, SIZES } from "../../styles/index.js";
import Icon from "./Icon.jsx";
import PressableArea from "./PressableArea.jsx";

export default function IconButton({ icon, label, tone, color, size, style, ...pressableProps }) {
  return (
    <PressableArea label={label} style={[styles.button, style]} {...pressableProps}>
      <Icon name={icon} tone={tone} color={color} size={size} />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.target,
    height: SIZES.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});
