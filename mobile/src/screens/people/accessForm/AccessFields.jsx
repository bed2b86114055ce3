import { isAdmin, isCompanyAdmin, isStaff, ROLE_LABELS } from "@threadmark/domain";
import { useWatch } from "react-hook-form";
import ControlledField from "../../../components/inputs/ControlledField.jsx";
import DateTimeField from "../../../components/inputs/DateTimeField.jsx";
import RadioGroup from "../../../components/inputs/RadioGroup.jsx";
import SwitchRow from "../../../components/inputs/SwitchRow.jsx";
import Card from "../../../components/ui/Card.jsx";
import SectionHeading from "../../../components/ui/SectionHeading.jsx";
import { useToday } from "../../../hooks/useClock.js";
import SitesField from "./SitesField.jsx";

const ROLE_DESCRIPTIONS = {
  operative: "Inspects on the drawings that they are given",
  site_admin: "Runs their sites' drawings and tasks",
  company_admin: "Runs every site, people and templates",
  guest: "A client or auditor. Read-only and free",
};

const ROLE_OPTIONS = Object.entries(ROLE_DESCRIPTIONS).map(([role, description]) => ({
  value: role,
  label: ROLE_LABELS[role],
  description,
}));

/** The fields of `memberAccessSchema`. A role shows only the choices that apply to it. */
export default function AccessFields({ control }) {
  const access = { role: useWatch({ control, name: "role" }) };
  const today = useToday();

  return (
    <>
      <SectionHeading title="Role" />
      <Card>
        <ControlledField
          control={control}
          name="role"
          as={RadioGroup}
          label="Role"
          options={ROLE_OPTIONS}
        />
      </Card>
      {!isCompanyAdmin(access) && (
        <>
          <SectionHeading title="Access" />
          <Card>
            <ControlledField control={control} name="site_ids" as={SitesField} />
            {access.role === "operative" && (
              <ControlledField
                control={control}
                name="can_edit_pins"
                as={SwitchRow}
                label="Add pins and histories"
                description="When off, their drawings are read-only"
              />
            )}
            {!isAdmin(access) && (
              <ControlledField
                control={control}
                name="can_view_docs"
                as={SwitchRow}
                label="Open documents"
                description="RAMS, permits and certificates"
              />
            )}
            {!isStaff(access) && (
              <ControlledField
                control={control}
                name="last_access_date"
                as={DateTimeField}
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
