import { formatByteCount } from "@threadmark/domain";
import { StyleSheet } from "react-native";
import AppText from "../../components/ui/AppText.jsx";
import Button from "../../components/ui/Button.jsx";
import ButtonRow from "../../components/ui/ButtonRow.jsx";
import Card from "../../components/ui/Card.jsx";
import IconButton from "../../components/ui/IconButton.jsx";
import IconTile from "../../components/ui/IconTile.jsx";
import ListRow from "../../components/ui/ListRow.jsx";
import { SPACING } from "../../styles/index.js";

/** Offers the phone's files and photos, then shows the chosen `file`. Calls `onChoose(source)`. */
export default function FileSourceCard({ file, icon, title, message, disabled, onChoose }) {
  if (file) {
    return (
      <ListRow
        icon={icon}
        title={file.name}
        subtitle={formatByteCount(file.size_bytes)}
        action={
          <IconButton
            icon="swap-horizontal"
            tone="primary"
            label="Choose another file"
            disabled={disabled}
            onPress={() => onChoose("files")}
          />
        }
      />
    );
  }
  return (
    <Card tone="primary" style={styles.card}>
      <IconTile solid icon={icon} size={56} />
      <AppText variant="title" style={styles.centred}>
        {title}
      </AppText>
      <AppText tone="secondary" style={styles.centred}>
        {message}
      </AppText>
      <ButtonRow style={styles.buttons}>
        <Button
          variant="outline"
          icon="image-outline"
          label="Photos"
          disabled={disabled}
          onPress={() => onChoose("photos")}
        />
        <Button
          icon="folder-outline"
          label="Choose file"
          disabled={disabled}
          onPress={() => onChoose("files")}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", paddingTop: SPACING.xl },
  centred: { textAlign: "center" },
  buttons: { alignSelf: "stretch", marginTop: SPACING.xs },
});
