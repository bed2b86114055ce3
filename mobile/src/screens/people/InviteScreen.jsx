import { zodResolver } from "@hookform/resolvers/zod";
import { invitationSchema, isCompanyAdmin } from "@threadmark/domain";
import { useForm, useWatch } from "react-hook-form";
import Card from "../../components/ui/Card.jsx";
import ScrollBody from "../../components/ui/ScrollBody.jsx";
import { useCommand } from "../../hooks/useCommand.js";
import { useOnlySiteId } from "../../hooks/useOnlySiteId.js";
import { useSession } from "../../hooks/useSession.js";
import EmailField from "../session/EmailField.jsx";
import AppScreen from "../shared/AppScreen.jsx";
import { useDiscardPrompt } from "../shared/useDiscardPrompt.jsx";
import AccessFields from "./accessForm/AccessFields.jsx";
import CommandFooter from "./CommandFooter.jsx";
import { PEOPLE_ROUTES } from "./routeNames.js";
import RestrictedScreen from "./RestrictedScreen.jsx";

const TITLE = "Invite someone";

function InviteForm({ navigation, siteId }) {
  const { company, isReadOnly } = useSession();
  const creation = useCommand("createInvitation");
  const defaultSiteId = useOnlySiteId(!siteId) ?? siteId;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(invitationSchema),
    resetOptions: { keepDirtyValues: true },
    values: {
      email: "",
      role: "operative",
      site_ids: defaultSiteId ? [defaultSiteId] : [],
      can_view_docs: true,
      can_edit_pins: true,
      last_access_date: null,
    },
  });
  const { allowExit, discardPrompt } = useDiscardPrompt(formState.isDirty);
  const [email, role, siteIds] = useWatch({ control, name: ["email", "role", "site_ids"] });
  // The Sites field starts below the fold, so it is easily missed.
  const lacksSites = email !== "" && !isCompanyAdmin({ role }) && siteIds.length === 0;

  const handleInvite = handleSubmit(async (values) => {
    const { result } = await creation.run(values);
    if (!result) return;
    allowExit();
    navigation.replace(PEOPLE_ROUTES.InvitationCode, result);
  });

  return (
    <AppScreen
      title={TITLE}
      subtitle={company.name}
      footer={
        !isReadOnly && (
          <CommandFooter
            action={creation}
            note={lacksSites && "No sites are chosen yet, under Access."}
            label="Create invitation"
            onPress={handleInvite}
          />
        )
      }
    >
      <ScrollBody>
        <Card>
          <EmailField
            control={control}
            autoComplete="off"
            help="They sign in with this. You share their code on the next screen."
          />
        </Card>
        <AccessFields control={control} />
      </ScrollBody>
      {discardPrompt}
    </AppScreen>
  );
}

export default function InviteScreen({ navigation, route }) {
  const { membership } = useSession();
  if (!isCompanyAdmin(membership)) return <RestrictedScreen title={TITLE} />;
  return <InviteForm navigation={navigation} siteId={route.params?.site_id} />;
}
