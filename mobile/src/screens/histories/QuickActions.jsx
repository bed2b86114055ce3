import {
  canUseAllChecksPass,
  listMissingFields,
  listUnansweredChecks,
  passUnansweredChecks,
} from "@threadmark/domain";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import MenuSheet from "../../components/dialogs/MenuSheet.jsx";
import FormButtons from "../../components/form/FormButtons.jsx";
import AppText from "../../components/ui/AppText.jsx";
import Button from "../../components/ui/Button.jsx";
import { useServices } from "../../hooks/useServices.js";
import { SPACING } from "../../styles/index.js";

const NO_ACCESS_REASONS = [
  { label: "No answer", icon: "bell-off-outline" },
  { label: "Access refused", icon: "hand-back-left-outline" },
  { label: "Locked, no key", icon: "lock-outline" },
  { label: "Obstructed", icon: "package-variant-closed" },
  { label: "Unsafe to reach", icon: "alert-outline" },
];

/** "All checks pass" and "No access". Both stay in place once used, so the form does not jump. */
export default function QuickActions({
  form,
  template,
  pin,
  onPhotoRequired,
  onNoAccess,
  onOtherReason,
}) {
  const { haptics } = useServices();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hasOpenChecks = useWatch({
    control: form.control,
    compute: (draft) => listUnansweredChecks(template, draft.answers).length > 0,
  });
  const canPassAll = canUseAllChecksPass(template, pin);
  const isWithheld = !canPassAll && canUseAllChecksPass(template, { ...pin, status: "compliant" });

  function handlePassAll() {
    const answers = form.getValues("answers");
    form.setValue("used_all_checks_pass", true);
    for (const [key, value] of Object.entries(passUnansweredChecks(template, answers))) {
      if (value === answers[key]) continue;
      form.setValue(`answers.${key}`, value);
      form.clearErrors(`answers.${key}`);
    }
    haptics.signalSelection();
    const [nextField] = listMissingFields(template, form.getValues());
    if (nextField?.type === "photo") onPhotoRequired(nextField);
  }

  function handleOtherReason() {
    form.setValue("outcome", "no_access");
    onOtherReason();
  }

  const passAllButton = {
    label: "All checks pass",
    variant: "outline",
    tone: "success",
    icon: "check-all",
    disabled: !hasOpenChecks,
    onPress: handlePassAll,
  };
  const noAccessButton = {
    label: "No access",
    variant: "outline",
    tone: "neutral",
    onPress: () => setIsSheetVisible(true),
  };

  return (
    <>
      {isWithheld ? (
        <View style={styles.withheldRow}>
          <AppText variant="caption" tone="secondary" style={styles.explanation}>
            This pin has a defect, so answer each check yourself.
          </AppText>
          <Button {...noAccessButton} />
        </View>
      ) : (
        <FormButtons buttons={[canPassAll && passAllButton, noAccessButton]} />
      )}
      <MenuSheet
        visible={isSheetVisible}
        title={`No access to ${pin.asset_ref}`}
        subtitle="Choose a reason to submit. The status and due date stay as they are."
        items={[
          ...NO_ACCESS_REASONS.map((reason) => ({
            ...reason,
            onPress: () => onNoAccess(reason.label),
          })),
          { label: "Another reason", icon: "pencil-outline", onPress: handleOtherReason },
        ]}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  withheldRow: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  explanation: { flex: 1 },
});
