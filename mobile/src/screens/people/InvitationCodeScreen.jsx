import { formatDateTime, getErrorMessage, ROLE_LABELS } from "@threadmark/domain";
import { StyleSheet } from "react-native";
import ActionFooter from "../../components/ui/ActionFooter.jsx";
import AppText from "../../components/ui/AppText.jsx";
import Banner from "../../components/ui/Banner.jsx";
import Button from "../../components/ui/Button.jsx";
import Card from "../../components/ui/Card.jsx";
import QrCode from "../../components/ui/QrCode.jsx";
import ScrollBody from "../../components/ui/ScrollBody.jsx";
import { useAction } from "../../hooks/useAction.js";
import { useServices } from "../../hooks/useServices.js";
import { useSession } from "../../hooks/useSession.js";
import { SPACING } from "../../styles/index.js";
import AppScreen from "../shared/AppScreen.jsx";

export default function InvitationCodeScreen({ navigation, route }) {
  const { code, email, role, expires_at } = route.params;
  const { company, membership, timeZone } = useSession();
  const { sharing } = useServices();
  const expiry = formatDateTime(expires_at, timeZone);
  const share = useAction(() =>
    sharing.shareText(
      `${membership.display_name} has invited you to ${company.name} on Threadmark.\n\n` +
        `Open the app, choose "Join with an invitation" and enter this code:\n\n${code}\n\n` +
        `It works once, for ${email}, until ${expiry}.`,
    ),
  );

  return (
    <AppScreen
      title="Invitation ready"
      subtitle={ROLE_LABELS[role]}
      footer={
        <ActionFooter>
          <Button variant="outline" label="Done" onPress={() => navigation.goBack()} />
          <Button label="Share" icon="share-variant-outline" onPress={() => share.run()} />
        </ActionFooter>
      }
    >
      <ScrollBody>
        {share.error && <Banner rounded tone="danger" message={getErrorMessage(share.error)} />}
        <Card style={styles.card}>
          <AppText variant="title" style={styles.text}>
            {email}
          </AppText>
          <QrCode value={code} size={216} accessibilityLabel="Invitation QR code" />
          <AppText variant="headline" selectable style={[styles.text, styles.code]}>
            {code}
          </AppText>
          <AppText variant="caption" tone="secondary" style={styles.text}>
            Works once, until {expiry}
          </AppText>
        </Card>
        <Banner
          rounded
          tone="primary"
          icon="information-outline"
          title="Share it now."
          message="They scan or type it under “Join with an invitation”. It is not shown again, but you can make a new one from People."
        />
      </ScrollBody>
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", paddingVertical: SPACING.xl },
  text: { maxWidth: "100%", textAlign: "center" },
  code: { letterSpacing: 1.5 },
});
