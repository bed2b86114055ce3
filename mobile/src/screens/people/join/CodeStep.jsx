import { zodResolver } from "@hookform/resolvers/zod";
import { invitationCodeSchema } from "@threadmark/domain";
import { useState } from "react";
import { useForm } from "react-hook-form";
import ControlledTextField from "../../../components/inputs/ControlledTextField.jsx";
import Button from "../../../components/ui/Button.jsx";
import Card from "../../../components/ui/Card.jsx";
import EmptyState from "../../../components/ui/EmptyState.jsx";
import Screen from "../../../components/ui/Screen.jsx";
import ScrollBody from "../../../components/ui/ScrollBody.jsx";
import CommandFooter from "../CommandFooter.jsx";
import ScanInvitationSheet from "./ScanInvitationSheet.jsx";

export default function CodeStep({ preview, onCode, ...screenProps }) {
  const [isScanning, setIsScanning] = useState(false);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(invitationCodeSchema),
    defaultValues: { code: "" },
  });
  const handleContinue = handleSubmit(({ code }) => onCode(code));

  function handleScan(text) {
    setIsScanning(false);
    setValue("code", text);
    handleContinue();
  }

  return (
    <Screen
      {...screenProps}
      footer={<CommandFooter action={preview} label="Continue" onPress={handleContinue} />}
    >
      <ScrollBody>
        <EmptyState
          compact
          icon="email-open-outline"
          title="Enter your invitation"
          message="Your company admin shares a code with you. Type it, paste their message or scan their screen."
        />
        <Card>
          <ControlledTextField
            control={control}
            name="code"
            label="Invitation code"
            placeholder="XXXX-XXXX-XXXX"
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="go"
            onSubmitEditing={handleContinue}
          />
          <Button
            variant="outline"
            icon="qrcode-scan"
            label="Scan the QR code"
            onPress={() => setIsScanning(true)}
          />
        </Card>
      </ScrollBody>
      {isScanning && (
        <ScanInvitationSheet onScan={handleScan} onDismiss={() => setIsScanning(false)} />
      )}
    </Screen>
  );
}
