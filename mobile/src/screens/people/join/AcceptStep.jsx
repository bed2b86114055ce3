import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { buildJoinSchema, getErrorMessage, ROLE_LABELS } from "@threadmark/domain";
import { mapValues } from "es-toolkit";
import { useForm } from "react-hook-form";
import Avatar from "../../../components/ui/Avatar.jsx";
import Badge from "../../../components/ui/Badge.jsx";
import Button from "../../../components/ui/Button.jsx";
import Card from "../../../components/ui/Card.jsx";
import DetailItem from "../../../components/ui/DetailItem.jsx";
import ListRow from "../../../components/ui/ListRow.jsx";
import Screen from "../../../components/ui/Screen.jsx";
import ScrollBody from "../../../components/ui/ScrollBody.jsx";
import SectionHeading from "../../../components/ui/SectionHeading.jsx";
import { useSession } from "../../../hooks/useSession.js";
import { ROUTES } from "../../../navigation/routeNames.js";
import { useDiscardPrompt } from "../../shared/useDiscardPrompt.jsx";
import AccountFields from "../AccountFields.jsx";
import CommandFooter from "../CommandFooter.jsx";

export default function AcceptStep({ invitation, join, ...screenProps }) {
  const { company_name, email, role, invited_by_name, has_account } = invitation;
  const navigation = useNavigation();
  const { user } = useSession();
  const schema = buildJoinSchema(invitation, Boolean(user));
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(schema),
    defaultValues: mapValues(schema.shape, () => ""),
  });
  const { discardPrompt } = useDiscardPrompt(formState.isDirty);
  const needsCurrentPassword = "current_password" in schema.shape;

  const handleJoin = handleSubmit(async ({ display_name, current_password, new_password }) => {
    const password = current_password ?? new_password;
    const { error } = await join.run(invitation, { display_name, password });
    if (needsCurrentPassword && error?.code === "wrong_credentials") {
      join.clearError();
      setError("current_password", { message: getErrorMessage(error) }, { shouldFocus: true });
    }
  });

  return (
    <Screen
      {...screenProps}
      footer={
        <CommandFooter
          action={join}
          label={has_account ? "Join" : "Create account and join"}
          onPress={handleJoin}
        />
      }
    >
      <ScrollBody>
        <ListRow
          overline={`${invited_by_name} invited you to`}
          title={company_name}
          leading={<Avatar name={company_name} size={52} />}
        >
          <Badge tone="primary" label={ROLE_LABELS[role]} />
        </ListRow>
        <SectionHeading title={has_account ? "Your account" : "Create your account"} />
        <Card>
          <DetailItem label="E-mail" value={email} />
          <AccountFields control={control} schema={schema} />
        </Card>
        {needsCurrentPassword && (
          <Button
            variant="text"
            label="Forgot your password?"
            onPress={() => navigation.navigate(ROUTES.ResetPassword, { email })}
          />
        )}
      </ScrollBody>
      {discardPrompt}
    </Screen>
  );
}
