import { StyleSheet, View } from "react-native";
import Card from "../../components/ui/Card.jsx";
import Skeleton from "../../components/ui/Skeleton.jsx";
import SkeletonList from "../../components/ui/SkeletonList.jsx";
import { SPACING } from "../../styles/index.js";

const QUESTION_WIDTHS = ["45%", "60%", "35%", "55%", "40%", "50%"];

/** The shape of the outcome's card and the first answers. */
export default function HistorySkeleton() {
  return (
    <>
      <SkeletonList rowCount={1} />
      <Card>
        {QUESTION_WIDTHS.map((width) => (
          <View key={width} style={styles.answer}>
            <Skeleton width={width} height={16} />
            <Skeleton width="18%" height={16} />
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  answer: { flexDirection: "row", justifyContent: "space-between", paddingVertical: SPACING.sm },
});
