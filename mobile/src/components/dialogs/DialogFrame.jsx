import { getErrorMessage } from "@threadmark/domain";
import { useEffect } from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { SPACING } from "../../styles/index.js";
import AppText from "../ui/AppText.jsx";
import Banner from "../ui/Banner.jsx";
import Button from "../ui/Button.jsx";
import ButtonRow from "../ui/ButtonRow.jsx";
import ModalSurface from "./ModalSurface.jsx";

/** `error` is an error object, or a message that is already in the user's words. */
export default function DialogFrame({ title, message, error, buttons, onDismiss, children }) {
  const hasError = Boolean(error);

  // With large text, the error and the buttons do not both fit above the keyboard.
  useEffect(() => {
    if (hasError) Keyboard.dismiss();
  }, [hasError]);

  return (
    <ModalSurface label={title} onDismiss={onDismiss}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.content}
      >
        <View style={styles.heading}>
          <AppText variant="headline" role="heading">
            {title}
          </AppText>
          {Boolean(message) && <AppText tone="secondary">{message}</AppText>}
        </View>
        {children}
      </ScrollView>
      <View style={styles.footer}>
        {hasError && (
          <Banner
            rounded
            tone="danger"
            icon="alert-circle-outline"
            message={typeof error === "string" ? error : getErrorMessage(error)}
          />
        )}
        <ButtonRow>
          {buttons.filter(Boolean).map((button) => (
            <Button key={button.label} {...button} />
          ))}
        </ButtonRow>
      </View>
    </ModalSurface>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  content: { gap: SPACING.lg, padding: 20, paddingBottom: SPACING.sm },
  heading: { gap: SPACING.sm },
  footer: { gap: SPACING.md, padding: 20, paddingTop: SPACING.md },
});
