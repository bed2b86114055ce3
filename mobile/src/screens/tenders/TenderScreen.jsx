import { formatDate, getErrorMessage } from "@threadmark/domain";
import { StyleSheet, View } from "react-native";
import ActionFooter from "../../components/ui/ActionFooter.jsx";
import AppText from "../../components/ui/AppText.jsx";
import Button from "../../components/ui/Button.jsx";
import Card from "../../components/ui/Card.jsx";
import DetailItem from "../../components/ui/DetailItem.jsx";
import ScrollBody from "../../components/ui/ScrollBody.jsx";
import { useToast } from "../../components/ui/useToast.js";
import { useServices } from "../../hooks/useServices.js";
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
          <View style={styles.badges}>
            <ClosingBadge closingDate={tender.closes_at} />
          </View>
          <AppText tone="secondary">{tender.description}</AppText>
        </Card>
        <Card>
          <DetailItem label="Estimated value" value={formatTenderValue(tender)} />
          <DetailItem label="Closes" value={formatDate(tender.closes_at)} />
          <DetailItem label="Source" value={tender.source_url} />
        </Card>
      </ScrollBody>
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row" },
});
