import DialogFrame from "./DialogFrame.jsx";

export default function ConfirmDialog({
  visible,
  confirmLabel,
  cancelLabel = "Cancel",
  destructive = false,
  secondaryAction,
  busy = false,
  onConfirm,
  onDismiss,
  ...frameProps
}) {
  if (!visible) return null;
  const buttons = [
    cancelLabel && {
      label: cancelLabel,
      variant: "outline",
      disabled: busy,
      onPress: () => onDismiss(),
    },
    secondaryAction && { variant: "outline", disabled: busy, ...secondaryAction },
    onConfirm && {
      label: confirmLabel,
      variant: destructive ? "danger" : "primary",
      loading: busy,
      onPress: () => onConfirm(),
    },
  ];
  return <DialogFrame buttons={buttons} onDismiss={busy ? undefined : onDismiss} {...frameProps} />;
}
