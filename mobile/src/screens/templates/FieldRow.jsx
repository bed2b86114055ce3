import { StyleSheet, View } from "react-native";
import FieldError from "../../components/inputs/FieldError.jsx";
import IconButton from "../../components/ui/IconButton.jsx";
import ListRow from "../../components/ui/ListRow.jsx";
import { describeField, FIELD_TYPE_APPEARANCE, getFieldTitle } from "./templateText.js";

/** `onMoveUp` and `onMoveDown` are absent at the ends of the list. */
export default function FieldRow({ field, message, isReordering, onPress, onMoveUp, onMoveDown }) {
  const title = getFieldTitle(field);
  const moveButtons = (
    <View style={styles.moves}>
      <IconButton
        icon="arrow-up"
        tone="primary"
        label={`Move ${title} up`}
        disabled={!onMoveUp}
        onPress={onMoveUp}
      />
      <IconButton
        icon="arrow-down"
        tone="primary"
        label={`Move ${title} down`}
        disabled={!onMoveDown}
        onPress={onMoveDown}
      />
    </View>
  );

  return (
    <ListRow
      icon={isReordering ? undefined : FIELD_TYPE_APPEARANCE[field.type].icon}
      iconTone={field.type === "section" ? "neutral" : "primary"}
      tone={message ? "danger" : "neutral"}
      title={title}
      subtitle={describeField(field)}
      action={isReordering && moveButtons}
      showChevron={!isReordering}
      onPress={isReordering ? undefined : onPress}
    >
      <FieldError message={message} />
    </ListRow>
  );
}

const styles = StyleSheet.create({ moves: { flexDirection: "row" } });
