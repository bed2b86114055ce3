import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Button from "../../components/ui/Button.jsx";
import IconButton from "../../components/ui/IconButton.jsx";
import PageDialog from "./PageDialog.jsx";

export default function PagePicker({ pageNumber, pageCount, disabled, onSelect }) {
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label="Previous page"
        disabled={disabled || pageNumber === 1}
        onPress={() => onSelect(pageNumber - 1)}
      />
      <Button
        variant="text"
        label={`Page ${pageNumber} of ${pageCount}`}
        disabled={disabled}
        style={styles.label}
        onPress={() => setIsDialogVisible(true)}
      />
      <IconButton
        icon="chevron-right"
        label="Next page"
        disabled={disabled || pageNumber === pageCount}
        onPress={() => onSelect(pageNumber + 1)}
      />
      {isDialogVisible && (
        <PageDialog
          pageCount={pageCount}
          onSelect={onSelect}
          onDismiss={() => setIsDialogVisible(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: "row", alignItems: "center" },
  label: { flexShrink: 1, paddingHorizontal: 0 },
});
