import { isAdmin, isCompanyAdmin, isStaff, ROLE_LABELS } from "@threadmark/domain";
import { useController, useWatch } from "react-hook-form";
import { View } from "react-native";
import ChoiceRow from "../../../components/inputs/ChoiceRow.jsx";
import DateTimeField from "../../../components/inputs/DateTimeField.jsx";
import SwitchRow from "../../../components/inputs/SwitchRow.jsx";
import Card from "../../../components/ui/Card.jsx";
import Icon from "../../../components/ui/Icon.jsx";
import SectionHeading from "../../../components/ui/SectionHeading.jsx";
import { useToday } from "../../../hooks/useClock.js";
import SitesField from "./SitesField.jsx";

const ROLE_DESCRIPTIONS = {
  operative: "Inspects on the drawings that they are given",
  site_admin: "Runs their sites' drawings and tasks",
  company_admin: "Runs every site, people and templates",
  guest: "A client or auditor. Read-only and free",
};

function RoleChoices({ value, onChange }) {
  return (
    <View role="radiogroup" aria-label="Role">
      {Object.entries(ROLE_DESCRIPTIONS).map(([role, description]) => (
        <ChoiceRow
          key={role}
          role="radio"
          aria-checked={role === value}
          label={ROLE_LABELS[role]}
          description={description}
          leading={
            <Icon
              name={role === value ? "radiobox-marked" : "radiobox-blank"}
              tone={role === value ? "primary" : "secondary"}
            />
          }
          onPress={() => onChange(role)}
        />
      ))}
    </View>
  );
}

function ControlledInput({ control, name, Input, ...inputProps }) {
  const { field, fieldState } = useController({ control, name });
  const errorProps = fieldState.error && { error: fieldState.error.message };
  return <Input value={field.value} onChange={field.onChange} {...errorProps} {...inputProps} />;
}

/** The fields of `memberAccessSchema`. A role shows only the choices that apply to it. */
export default function AccessFields({ control }) {
  const access = { role: useWatch({ control, name: "role" }) };
  const today = useToday();

  return (
    <>
      <SectionHeading title="Role" />
      <Card>
        <ControlledInput control={control} name="role" Input={RoleChoices} />
      </Card>
      {!isCompanyAdmin(access) && (
        <>
          <SectionHeading title="Access" />
          <Card>
            <ControlledInput control={control} name="site_ids" Input={SitesField} />
            {access.role === "operative" && (
              <ControlledInput
                control={control}
                name="can_edit_pins"
                Input={SwitchRow}
                label="Add pins and histories"
                description="When off, their drawings are read-only"
              />
            )}
            {!isAdmin(access) && (
              <ControlledInput
                control={control}
                name="can_view_docs"
                Input={SwitchRow}
                label="Open documents"
                description="RAMS, permits and certificates"
              />
            )}
            {!isStaff(access) && (
              <ControlledInput
                control={control}
                name="last_access_date"
                Input={DateTimeField}
                label="Last day of access"
                placeholder="No end date"
                minimumDate={today}
                isClearable
              />
            )}
          </Card>
        </>
      )}
    </>
  );
}
