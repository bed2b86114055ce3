import Svg, { Path, Rect } from "react-native-svg";
import { FIXED_COLORS } from "../../styles/index.js";

const PIN_PATH =
  "M32 11c-7.2 0-13 5.8-13 13 0 9.5 13 25 13 25s13-15.5 13-25c0-7.2-5.8-13-13-13zm0 8a5 5 0 1 1 0 10 5 5 0 0 1 0-10z";
const THREAD_PATH = "M6 52c8-7 16 2 26-1s16-8 26-5";

export default function Logo({ size = 40 }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={14} fill={FIXED_COLORS.logoBlue} />
      <Path
        d={THREAD_PATH}
        fill="none"
        stroke={FIXED_COLORS.logoGold}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
      <Path d={PIN_PATH} fill={FIXED_COLORS.white} fillRule="evenodd" />
    </Svg>
  );
}
