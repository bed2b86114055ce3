import FieldRow from "../../components/inputs/FieldRow.jsx";
import AppText from "../../components/ui/AppText.jsx";
import MinutesField from "./MinutesField.jsx";

const MIN_WIDTHS = [104, 104];

export default function ExtendedHoursFields({ control }) {
  return (
    <>
      <FieldRow minWidths={MIN_WIDTHS}>
        <MinutesField control={control} name="overtime_min" label="Overtime" />
        <MinutesField control={control} name="travel_min" label="Travel" />
      </FieldRow>
      <AppText variant="caption" tone="secondary">
        Both are part of the shift. The rest counts as standard time.
      </AppText>
    </>
  );
}
