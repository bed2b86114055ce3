import { formatDate, getErrorMessage } from "@threadmark/domain";
import { StyleSheet, View } from "react-native";
import ActionFooter from "../../components/ui/ActionFooter.jsx";
import AppText from "../../components/ui/AppText.jsx";
import Button from "../../components/ui/Button.jsx";
import Card from "../../components/ui/Card.jsx";
import DetailItem from "../../components/ui/DetailItem.jsx";
import ScrollBody from "../../components/ui/ScrollBody.jsx";
import SectionHeading from "../../components/ui/SectionHeading.jsx";
import { useToast } from "../../components/ui/useToast.js";
import { useServices } from "../../hooks/useServices.js";
import { SPACING } from "../../styles/index.js";
import AppScreen from "../shared/AppScreen.jsx";
import ClosingBadge from "./ClosingBadge.jsx";
import { formatTenderValue } from "./formatTenderValue.js";
import SampleBanner from "./SampleBanner.jsx";

export default function TenderScreen({ route }) {
  const { tender } = route.params;
  const { system } = useServices();
  const showToast = useToast();
  const handleOpenSource = () =>
    system.openUrl(tender.source_url).catch((error) => showToast(getErrorMessage(error)));

  return (
    <AppScreen
      title="Tender"
      subtitle={tender.region}
      footer={
        <ActionFooter>
          <Button icon="open-in-new" label="Open the source" onPress={handleOpenSource} />
        </ActionFooter>
      }
    >
      <ScrollBody>
        <SampleBanner />
        <Card>
          <AppText variant="title">{tender.title}</AppText>
          <ClosingBadge closingDate={tender.closes_at} />
          <View style={styles.terms}>
            <DetailItem
              label="Estimated value"
              value={formatTenderValue(tender)}
              style={styles.term}
            />
            <DetailItem label="Closes" value={formatDate(tender.closes_at)} style={styles.term} />
          </View>
        </Card>
        <SectionHeading title="The work" />
        <Card>
          <AppText>{tender.description}</AppText>
          <DetailItem label="Source" value={new URL(tender.source_url).hostname} />
        </Card>
      </ScrollBody>
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  terms: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  term: { flexGrow: 1, minWidth: "45%" },
});
