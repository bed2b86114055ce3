import { zodResolver } from "@hookform/resolvers/zod";
import { getAccessValues, isCompanyAdmin, memberAccessSchema } from "@threadmark/domain";
import { useState } from "react";
import { useForm } from "react-hook-form";
import ConfirmDialog from "../../components/dialogs/ConfirmDialog.jsx";
import Avatar from "../../components/ui/Avatar.jsx";
import Button from "../../components/ui/Button.jsx";
import ListRow from "../../components/ui/ListRow.jsx";
import ListStateView from "../../components/ui/ListStateView.jsx";
import ScrollBody from "../../components/ui/ScrollBody.jsx";
import { useToast } from "../../components/ui/useToast.js";
import { useCommand } from "../../hooks/useCommand.js";
import { useMember } from "../../hooks/usePeople.js";
import { useSession } from "../../hooks/useSession.js";
import AppScreen from "../shared/AppScreen.jsx";
import { useDiscardPrompt } from "../shared/useDiscardPrompt.jsx";
import AccessFields from "./accessForm/AccessFields.jsx";
import LostDrawingsBanner from "./accessForm/LostDrawingsBanner.jsx";
import CommandFooter from "./CommandFooter.jsx";
import RestrictedScreen from "./RestrictedScreen.jsx";

const TITLE = "Edit access";

function MemberForm({ navigation, member }) {
  const { user_id, display_name, email } = member;
  const { company, timeZone, isReadOnly } = useSession();
  const showToast = useToast();
  const update = useCommand("updateMember");
  const removal = useCommand("removeMember");
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  // Another admin's change reaches the fields that have not been edited here.
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(memberAccessSchema),
    values: getAccessValues(member, timeZone),
    resetOptions: { keepDirtyValues: true },
  });
  const { allowExit, discardPrompt } = useDiscardPrompt(formState.isDirty);

  async function runAndClose(command, values, message) {
    const { error } = await command.run({ ...values, user_id });
    if (error) return;
    showToast(message);
    allowExit();
    if (navigation.isFocused()) navigation.goBack();
  }

  const handleSave = handleSubmit((values) => runAndClose(update, values, "Access saved"));

  function handleCancelRemoval() {
    removal.clearError();
    setIsConfirmingRemoval(false);
  }

  return (
    <AppScreen
      title={TITLE}
      subtitle={display_name}
      footer={!isReadOnly && <CommandFooter action={update} label="Save" onPress={handleSave} />}
    >
      <ScrollBody>
        <ListRow title={display_name} subtitle={email} leading={<Avatar name={display_name} />} />
        <AccessFields control={control} />
        <LostDrawingsBanner control={control} member={member} />
        {!isReadOnly && (
          <Button
            variant="text"
            tone="danger"
            label="Remove from company"
            onPress={() => setIsConfirmingRemoval(true)}
          />
        )}
      </ScrollBody>
      <ConfirmDialog
        visible={isConfirmingRemoval}
        destructive
        title={`Remove ${display_name}?`}
        message={`They lose access to ${company.name} at once, and work that they have not sent yet cannot sync. Their name stays on their records.`}
        confirmLabel="Remove"
        busy={removal.isRunning}
        error={removal.error}
        onConfirm={() => runAndClose(removal, {}, `${display_name} was removed`)}
        onDismiss={handleCancelRemoval}
      />
      {discardPrompt}
    </AppScreen>
  );
}

export default function MemberScreen({ navigation, route }) {
  const { membership } = useSession();
  const { list, member } = useMember(route.params.user_id);

  if (!isCompanyAdmin(membership)) return <RestrictedScreen title={TITLE} />;
  if (member) return <MemberForm navigation={navigation} member={member} />;
  return (
    <AppScreen title={TITLE}>
      <ScrollBody>
        <ListStateView
          list={list}
          isEmpty
          empty={{
            icon: "account-off-outline",
            title: "No longer in this company",
            message: "To bring them back, invite them again from People.",
          }}
        />
      </ScrollBody>
    </AppScreen>
  );
}
