import { groupBy } from "es-toolkit";
import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { FIXED_COLORS, LIGHT_TONES, STATUS_APPEARANCE } from "../../styles/index.js";

// Fractions of the plan's longer side.
const DOT_DIAMETER = 0.034;
const OUTLINE_DIAMETER = 0.046;

/** Fills its parent with a plan and a dot for each pin. One path draws all the dots of a status. */
export default function PlanWithPins({ uri, plan, pins = [] }) {
  const { width_px: width, height_px: height } = plan;
  const longerSide = Math.max(width, height);

  function renderDots([status, statusPins]) {
    const path = statusPins.map(({ x, y }) => `M${x * width} ${y * height}h0.1`).join("");
    const color = LIGHT_TONES[STATUS_APPEARANCE[status].tone].solid;
    return (
      <G key={status} strokeLinecap="round">
        <Path d={path} stroke={FIXED_COLORS.white} strokeWidth={longerSide * OUTLINE_DIAMETER} />
        <Path testID="pin-dots" d={path} stroke={color} strokeWidth={longerSide * DOT_DIAMETER} />
      </G>
    );
  }

  return (
    <View style={styles.plan}>
      <Image
        accessibilityLabel="Plan"
        source={{ uri }}
        contentFit="fill"
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
      />
      <Svg viewBox={`0 0 ${width} ${height}`} style={StyleSheet.absoluteFill}>
        {Object.entries(groupBy(pins, (pin) => pin.status)).map(renderDots)}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ plan: { flex: 1, backgroundColor: FIXED_COLORS.white } });
