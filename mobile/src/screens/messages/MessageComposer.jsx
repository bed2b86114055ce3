import { getErrorMessage, MAX_MESSAGE_LENGTH } from "@threadmark/domain";
import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import FieldError from "../../components/inputs/FieldError.jsx";
import TextField from "../../components/inputs/TextField.jsx";
import ActionFooter from "../../components/ui/ActionFooter.jsx";
import Button from "../../components/ui/Button.jsx";
import IconButton from "../../components/ui/IconButton.jsx";
import { useAction } from "../../hooks/useAction.js";
import { useFileUri } from "../../hooks/useFileUri.js";
import { useMessageComposer } from "../../hooks/useMessageComposer.js";
import { RADIUS, SIZES, SPACING, useAppTheme } from "../../styles/index.js";
import { usePhotoPicker } from "../capture/usePhotoPicker.jsx";

export default function MessageComposer({ scope }) {
  const { tones } = useAppTheme();
  const composer = useMessageComposer(scope);
  const picker = usePhotoPicker({ title: "Photo for the message", onPick: composer.attachPhoto });
  const removal = useAction(composer.removeAttachment);
  const attachment = useFileUri(composer.attachmentPath, { isUploaded: false });
  const error = composer.sending.error ?? picker.error ?? removal.error;

  const attachmentPreview = composer.attachmentPath && (
    <View style={styles.attachment}>
      <Image
        source={{ uri: attachment.uri }}
        accessibilityLabel="Photo to send"
        style={styles.thumbnail}
      />
      <Button
        variant="text"
        compact
        tone="danger"
        icon="close"
        label="Remove photo"
        onPress={() => removal.run()}
      />
    </View>
  );

  return (
    <ActionFooter
      summary={
        <>
          {error && <FieldError message={getErrorMessage(error)} />}
          {attachmentPreview}
          <View style={styles.row}>
            <IconButton
              icon="camera-outline"
              label="Add a photo"
              disabled={Boolean(composer.attachmentPath) || picker.isBusy}
              onPress={picker.openCamera}
            />
            <TextField
              hideLabel
              multiline
              label="Message"
              placeholder="Write a message"
              maxLength={MAX_MESSAGE_LENGTH}
              value={composer.body}
              onChangeText={composer.changeBody}
              style={styles.field}
              inputStyle={styles.input}
            />
            <IconButton
              icon="send"
              label="Send"
              tone="onSolid"
              size={22}
              style={[styles.send, { backgroundColor: tones.primary.solid }]}
              disabled={!composer.canSend}
              onPress={() => composer.sending.run()}
            />
          </View>
          {picker.overlay}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: SPACING.xs,
    marginLeft: -SPACING.md,
    marginRight: -SPACING.xs,
  },
  field: { flex: 1 },
  send: { marginLeft: SPACING.xs },
  input: { minHeight: SIZES.target, maxHeight: 140 },
  attachment: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  thumbnail: { width: 64, height: 64, borderRadius: RADIUS.input },
});
