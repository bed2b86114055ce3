import { zodResolver } from "@hookform/resolvers/zod";
import { getErrorMessage, invitationCodeSchema } from "@threadmark/domain";
import { useState } from "react";
import { useForm } from "react-hook-form";
import ControlledTextField from "../../../components/inputs/ControlledTextField.jsx";
import ActionFooter from "../../../components/ui/ActionFooter.jsx";
import Button from "../../../components/ui/Button.jsx";
import Card from "../../../components/ui/Card.jsx";
import ListRow from "../../../components/ui/ListRow.jsx";
import Screen from "../../../components/ui/Screen.jsx";
import ScrollBody from "../../../components/ui/ScrollBody.jsx";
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
      footer={
        <ActionFooter>
          <Button label="Continue" loading={preview.isRunning} onPress={handleContinue} />
        </ActionFooter>
      }
    >
      <ScrollBody>
        <ListRow
          icon="email-open-outline"
          title="Enter your invitation"
          subtitle="Type the code from your company admin, paste their message or scan their screen."
        />
        <Card>
          <ControlledTextField
            control={control}
            name="code"
            label="Invitation code"
            error={preview.error && getErrorMessage(preview.error)}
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
