import { getErrorMessage } from "@threadmark/domain";
import { useState } from "react";
import { useForm } from "react-hook-form";
import ActionFooter from "../../components/ui/ActionFooter.jsx";
import AppText from "../../components/ui/AppText.jsx";
import Banner from "../../components/ui/Banner.jsx";
import Button from "../../components/ui/Button.jsx";
import Card from "../../components/ui/Card.jsx";
import EmptyState from "../../components/ui/EmptyState.jsx";
import Screen from "../../components/ui/Screen.jsx";
import ScrollBody from "../../components/ui/ScrollBody.jsx";
import { useAction } from "../../hooks/useAction.js";
import { useServices } from "../../hooks/useServices.js";
import EmailField from "./EmailField.jsx";

export default function ResetPasswordScreen({ navigation, route }) {
  const sendReset = useAction(useServices().api.sendPasswordReset);
  const [recipient, setRecipient] = useState(null);
  const { control, handleSubmit } = useForm({ defaultValues: { email: route.params.email } });

  const handleSend = handleSubmit(async ({ email }) => {
    const { error } = await sendReset.run(email.trim());
    if (!error) setRecipient(email.trim());
  });

  const footer = (
    <ActionFooter>
      <Button label="Send reset link" loading={sendReset.isRunning} onPress={handleSend} />
    </ActionFooter>
  );

  return (
    <Screen
      title="Reset your password"
      onBack={() => navigation.goBack()}
      footer={!recipient && footer}
    >
      <ScrollBody>
        {sendReset.error && (
          <Banner rounded icon="alert-circle-outline" message={getErrorMessage(sendReset.error)} />
        )}
        {recipient ? (
          <EmptyState
            icon="email-check-outline"
            tone="success"
            title="Check your inbox"
            message={`If ${recipient} has an account, a link to choose a new password is on its way.`}
            action={{ label: "Back to sign in", onPress: () => navigation.goBack() }}
          />
        ) : (
          <Card>
            <AppText tone="secondary">We will e-mail you a link to choose a new password.</AppText>
            <EmailField control={control} returnKeyType="send" onSubmitEditing={handleSend} />
          </Card>
        )}
      </ScrollBody>
    </Screen>
  );
}
