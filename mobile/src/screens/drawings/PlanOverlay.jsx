import { noop } from "es-toolkit";
import FullScreenOverlay from "../../components/media/FullScreenOverlay.jsx";
import OverlayHeader from "../../components/media/OverlayHeader.jsx";
import ZoomableFrame from "../../components/media/ZoomableFrame.jsx";
import PlanWithPins from "./PlanWithPins.jsx";

export default function PlanOverlay({ title, subtitle, onClose, ...planProps }) {
  const { width_px, height_px } = planProps.plan;
  return (
    <FullScreenOverlay label={title}>
      <OverlayHeader title={title} subtitle={subtitle} onClose={onClose} />
      <ZoomableFrame aspectRatio={width_px / height_px} onSwipe={noop}>
        <PlanWithPins {...planProps} />
      </ZoomableFrame>
    </FullScreenOverlay>
  );
}
