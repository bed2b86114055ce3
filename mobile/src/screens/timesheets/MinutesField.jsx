import ControlledTextField from "../../components/inputs/ControlledTextField.jsx";

export default function MinutesField(fieldProps) {
  return (
    <ControlledTextField suffix="min" placeholder="0" keyboardType="number-pad" {...fieldProps} />
  );
}
