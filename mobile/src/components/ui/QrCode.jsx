import { useMemo } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import { QR_COLORS } from "../../styles/qrColors";
import { buildQrPath } from "./buildQrPath";

export default function QrCode({ value, size, accessibilityLabel }) {
  const qrCode = useMemo(() => buildQrPath(value), [value]);

  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${qrCode.size} ${qrCode.size}`}
      role="img"
      aria-label={accessibilityLabel}
    >
      <Rect width={qrCode.size} height={qrCode.size} rx={1} fill={QR_COLORS.background} />
      <Path d={qrCode.path} fill={QR_COLORS.module} />
    </Svg>
  );
}
