import ZoomablePlan from "../../components/drawing/ZoomablePlan.jsx";
import FullScreenOverlay from "../../components/media/FullScreenOverlay.jsx";
import OverlayHeader from "../../components/media/OverlayHeader.jsx";

export default function PlanOverlay({ title, subtitle, onClose, ...planProps }) {
  return (
    <FullScreenOverlay label={title}>
      <OverlayHeader title={title} subtitle={subtitle} onClose={onClose} />
      <ZoomablePlan {...planProps} />
    </FullScreenOverlay>
  );
}
