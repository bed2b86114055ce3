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
import { RADIUS, SIZES, SPACING } from "../../styles/index.js";
import { usePhotoPicker } from "../capture/usePhotoPicker.jsx";

export default function MessageComposer({ scope }) {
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
              tone="primary"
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
    marginHorizontal: -SPACING.sm,
  },
  field: { flex: 1 },
  input: { minHeight: SIZES.target, maxHeight: 140 },
  attachment: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  thumbnail: { width: 64, height: 64, borderRadius: RADIUS.input },
});
