import { range } from "es-toolkit";
import { StyleSheet } from "react-native";
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from "react-native-svg";
import { FIXED_COLORS, LIGHT_TONES } from "../../styles/index.js";

const ROOM_WIDTH = 88;
const ROOM_OFFSETS = range(-1, 6).map((index) => index * ROOM_WIDTH);

// One bay of a corridor: a room and its door on each side.
const WALL_PATH = "M0 -40V80H26M54 80H88M44 260V140H70M98 140H132";
const DETAIL_PATH =
  "M26 80V52A28 28 0 0 1 54 80M70 140V168A28 28 0 0 0 98 140M0 20H36V-40M44 200H100V260";

const THREAD_PATH =
  "M-40 130C0 130 10 80 40 80S140 140 172 140S190 80 216 80S310 140 348 140S400 90 440 96";
const TICK_PATH = "M-5 0L-1.5 4L5.5 -4";
const MARKERS = [
  { x: 40, y: 80, tone: "success", glyphPath: TICK_PATH },
  { x: 172, y: 140, tone: "success", glyphPath: TICK_PATH },
  { x: 216, y: 80, tone: "danger", glyphPath: "M0 -6V1M0 6V6.1" },
  { x: 348, y: 140, tone: "primary", glyphPath: "M-5 0H5" },
];

/** A corridor whose inspected doors are joined by the logo's thread. It is as wide as its parent. */
export default function PlanIllustration() {
  const { brand, onBrandSecondary, logoGold, white } = FIXED_COLORS;
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 -200 390 410"
      preserveAspectRatio="xMidYMax slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id="fade" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.53" stopColor={brand} stopOpacity={1} />
          <Stop offset="0.67" stopColor={brand} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <G transform="rotate(-7 195 110)" fill="none" stroke={onBrandSecondary}>
        {ROOM_OFFSETS.map((offset) => (
          <G key={offset} transform={`translate(${offset} 0)`}>
            <Path d={WALL_PATH} strokeWidth={3} strokeOpacity={0.3} />
            <Path d={DETAIL_PATH} strokeWidth={1} strokeOpacity={0.25} />
          </G>
        ))}
      </G>
      <Rect y={-200} width={390} height={410} fill="url(#fade)" />
      <G transform="rotate(-7 195 110)" strokeLinecap="round" strokeLinejoin="round">
        <Path d={THREAD_PATH} fill="none" stroke={logoGold} strokeWidth={2.5} />
        {MARKERS.map(({ x, y, tone, glyphPath }) => (
          <G key={x} transform={`translate(${x} ${y}) rotate(7)`} stroke={white}>
            <Circle r={13} fill={LIGHT_TONES[tone].solid} strokeWidth={2} />
            <Path d={glyphPath} fill="none" strokeWidth={2.75} />
          </G>
        ))}
      </G>
    </Svg>
  );
}
