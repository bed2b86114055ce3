import { formatCount, sortPinsByReference } from "@threadmark/domain";
import { useMemo } from "react";
import { FlatList } from "react-native";
import BottomSheet from "../../components/dialogs/BottomSheet.jsx";
import PinRow from "./PinRow.jsx";

/** Chooses between pins that no zoom can separate. */
export default function OverlapSheet({ pins, today, onOpenPin, onDismiss }) {
  const sortedPins = useMemo(() => sortPinsByReference(pins), [pins]);

  function handleOpen(pin) {
    onDismiss();
    onOpenPin(pin);
  }

  return (
    <BottomSheet
      visible
      scrollable={false}
      title={`${formatCount(pins.length, "pin")} here`}
      subtitle="Choose one to open."
      onDismiss={onDismiss}
    >
      <FlatList
        data={sortedPins}
        renderItem={({ item: pin }) => (
          <PinRow plain showChevron pin={pin} today={today} onPress={() => handleOpen(pin)} />
        )}
      />
    </BottomSheet>
  );
}
