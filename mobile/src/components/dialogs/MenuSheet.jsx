import { View } from "react-native";
import ChoiceRow from "../inputs/ChoiceRow.jsx";
import Icon from "../ui/Icon.jsx";
import BottomSheet from "./BottomSheet.jsx";

/** Choosing calls `onDismiss`, then the item's `onPress`. Falsy items are left out. */
export default function MenuSheet({ items, onDismiss, ...sheetProps }) {
  function handlePress(item) {
    onDismiss();
    item.onPress();
  }

  return (
    <BottomSheet onDismiss={onDismiss} {...sheetProps}>
      <View>
        {items.filter(Boolean).map((item) => (
          <ChoiceRow
            key={item.label}
            label={item.label}
            description={item.description}
            disabled={item.disabled}
            tone={item.destructive ? "danger" : "default"}
            leading={
              item.icon && (
                <Icon name={item.icon} tone={item.destructive ? "danger" : "secondary"} />
              )
            }
            onPress={() => handlePress(item)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
