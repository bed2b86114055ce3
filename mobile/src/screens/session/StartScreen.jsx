import { StyleSheet, View } from "react-native";
import ActionFooter from "../../components/ui/ActionFooter.jsx";
import Button from "../../components/ui/Button.jsx";
import ErrorState from "../../components/ui/ErrorState.jsx";
import Logo from "../../components/ui/Logo.jsx";
import Screen from "../../components/ui/Screen.jsx";
import ScrollBody from "../../components/ui/ScrollBody.jsx";
import { useCompanies } from "../../hooks/useCompanies.js";
import { useSessionActions } from "../../hooks/useSessionActions.js";
import { FIXED_COLORS } from "../../styles/index.js";

/** Continues the splash screen while the stored session is read. */
export default function StartScreen() {
  const { stage, error } = useCompanies();
  const { restoreSession, signOut } = useSessionActions();

  if (stage === "start_failed") {
    return (
      <Screen
        variant="brand"
        title="Threadmark"
        leading={<Logo />}
        footer={
          <ActionFooter>
            <Button variant="outline" label="Logout" onPress={() => signOut()} />
          </ActionFooter>
        }
      >
        <ScrollBody>
          <ErrorState
            title="Threadmark could not start"
            error={error}
            onRetry={() => restoreSession()}
          />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <View style={styles.splash}>
      <Logo size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  splash: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: FIXED_COLORS.brand,
  },
});
