import { range } from "es-toolkit";
import { StyleSheet, View } from "react-native";
import Card from "../../components/ui/Card.jsx";
import Skeleton from "../../components/ui/Skeleton.jsx";
import SkeletonList from "../../components/ui/SkeletonList.jsx";
import { RADIUS, SIZES, SPACING } from "../../styles/index.js";

const QUESTION_COUNT = 3;
const CHOICE_COUNT = 3;

/** The shape of the asset's card and the first questions. */
export default function FormSkeleton() {
  return (
    <>
      <SkeletonList rowCount={1} />
      {range(QUESTION_COUNT).map((questionIndex) => (
        <Card key={questionIndex}>
          <Skeleton width="55%" height={16} />
          <View style={styles.choices}>
            {range(CHOICE_COUNT).map((choiceIndex) => (
              <Skeleton
                key={choiceIndex}
                width="31.5%"
                height={SIZES.control}
                radius={RADIUS.button}
              />
            ))}
          </View>
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: "row", justifyContent: "space-between", marginTop: SPACING.xs },
});
