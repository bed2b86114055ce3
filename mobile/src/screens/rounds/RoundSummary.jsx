import { useNavigation } from "@react-navigation/native";
import { formatCount, formatRoundProgress } from "@threadmark/domain";
import ActionFooter from "../../components/ui/ActionFooter.jsx";
import Button from "../../components/ui/Button.jsx";
import EmptyState from "../../components/ui/EmptyState.jsx";
import ScrollBody from "../../components/ui/ScrollBody.jsx";
import AppScreen from "../shared/AppScreen.jsx";

export default function RoundSummary({ counts }) {
  const navigation = useNavigation();
  const goBack = () => navigation.goBack();
  const skippedText = counts.skipped > 0 ? `, ${formatCount(counts.skipped, "pin")} skipped` : "";

  return (
    <AppScreen
      title="Inspection round"
      footer={
        <ActionFooter>
          <Button label="Done" onPress={goBack} />
        </ActionFooter>
      }
    >
      <ScrollBody>
        <EmptyState
          icon="flag-checkered"
          tone="success"
          title="Round finished"
          message={`${formatRoundProgress(counts)}${skippedText}. Your histories sync by themselves whenever you have a connection.`}
        />
      </ScrollBody>
    </AppScreen>
  );
}
