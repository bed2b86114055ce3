import {
  canCategoryExpire,
  DOCUMENT_CATEGORIES,
  DOCUMENT_CATEGORY_LABELS,
  isCompanyAdmin,
} from "@threadmark/domain";
import { useWatch } from "react-hook-form";
import ControlledField from "../../components/inputs/ControlledField.jsx";
import ControlledTextField from "../../components/inputs/ControlledTextField.jsx";
import DateTimeField from "../../components/inputs/DateTimeField.jsx";
import SelectField from "../../components/inputs/SelectField.jsx";
import { WHOLE_COMPANY_LABEL } from "../../hooks/useDocuments.js";
import { useSession } from "../../hooks/useSession.js";
import SiteField from "../shared/SiteField.jsx";
import { CATEGORY_ICONS } from "./documentAppearance.js";

const CATEGORY_OPTIONS = DOCUMENT_CATEGORIES.map((value) => ({
  value,
  label: DOCUMENT_CATEGORY_LABELS[value],
  icon: CATEGORY_ICONS[value],
}));

/** The fields of `documentDetailsSchema`. A new version, `isReplacing`, changes only the expiry. */
export default function DocumentFields({ control, isReplacing = false, disabled = false }) {
  const { membership } = useSession();
  const category = useWatch({ control, name: "category" });
  return (
    <>
      {!isReplacing && (
        <>
          <ControlledTextField
            control={control}
            disabled={disabled}
            name="title"
            label="Title"
            autoCapitalize="sentences"
          />
          <ControlledField
            as={SelectField}
            control={control}
            disabled={disabled}
            name="category"
            label="Type"
            options={CATEGORY_OPTIONS}
          />
          <ControlledField
            as={SiteField}
            control={control}
            disabled={disabled}
            name="site_id"
            label="Site"
            noSiteLabel={isCompanyAdmin(membership) ? WHOLE_COMPANY_LABEL : undefined}
          />
        </>
      )}
      {canCategoryExpire(category) && (
        <ControlledField
          as={DateTimeField}
          control={control}
          disabled={disabled}
          name="expiry_date"
          label="Expiry date"
          help="Optional. It is flagged 30 days before."
          isClearable
        />
      )}
    </>
  );
}
