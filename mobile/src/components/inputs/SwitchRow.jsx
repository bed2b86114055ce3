import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";
import ChoiceRow from "./ChoiceRow.jsx";

export default function SwitchRow({ value, onChange, ...rowProps }) {
  return (
    <ChoiceRow
      role="switch"
      aria-checked={Boolean(value)}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch value={Boolean(value)} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: "none" } });
