import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import IconButton from "../../components/ui/IconButton.jsx";
import { RADIUS, SHADOWS, useAppTheme } from "../../styles/index.js";

const ZOOM_STEP = 2;

/** Zooms with one gloved finger, and for users who cannot pinch. `planRef` is ZoomablePlan's. */
export default function ZoomButtons({ planRef }) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.group, { backgroundColor: colors.card }]}>
      <IconButton icon="plus" label="Zoom in" onPress={() => planRef.current?.zoomBy(ZOOM_STEP)} />
      <Divider />
      <IconButton
        icon="minus"
        label="Zoom out"
        onPress={() => planRef.current?.zoomBy(1 / ZOOM_STEP)}
      />
      <Divider />
      <IconButton
        icon="fit-to-screen-outline"
        label="Fit plan to screen"
        onPress={() => planRef.current?.fitPlan()}
      />
    </View>
  );
}

const styles = StyleSheet.create({ group: { borderRadius: RADIUS.pill, ...SHADOWS.control } });
