import RoundButton from "../ui/RoundButton.jsx";

export default function TorchButton({ isOn, onChange, style }) {
  return (
    <RoundButton
      icon={isOn ? "flashlight" : "flashlight-off"}
      label="Torch"
      selected={isOn}
      style={style}
      onPress={() => onChange(!isOn)}
    />
  );
}
