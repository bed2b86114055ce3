import { StyleSheet } from "react-native";
import ZoomablePlan from "../../components/drawing/ZoomablePlan.jsx";
import FullScreenOverlay from "../../components/media/FullScreenOverlay.jsx";
import OverlayHeader from "../../components/media/OverlayHeader.jsx";
import { FIXED_COLORS } from "../../styles/index.js";

export default function PlanOverlay({ title, subtitle, onClose, ...planProps }) {
  return (
    <FullScreenOverlay label={title}>
      <OverlayHeader title={title} subtitle={subtitle} onClose={onClose} />
      <ZoomablePlan style={styles.plan} {...planProps} />
    </FullScreenOverlay>
  );
}

const styles = StyleSheet.create({ plan: { backgroundColor: FIXED_COLORS.black } });
