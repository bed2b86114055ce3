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
import { useSiteOptions } from "../../hooks/useSiteOptions.js";
import { CATEGORY_ICONS } from "./documentAppearance.js";

const CATEGORY_OPTIONS = DOCUMENT_CATEGORIES.map((value) => ({
  value,
  label: DOCUMENT_CATEGORY_LABELS[value],
  icon: CATEGORY_ICONS[value],
}));

const WHOLE_COMPANY_OPTION = {
  value: null,
  label: WHOLE_COMPANY_LABEL,
  description: "Everyone with access to documents",
};

/** The fields of `documentDetailsSchema`. A new version, `isReplacing`, changes only the expiry. */
export default function DocumentFields({ control, isReplacing = false }) {
  const { membership } = useSession();
  const [category, siteId] = useWatch({ control, name: ["category", "site_id"] });
  const sites = useSiteOptions(siteId);
  return (
    <>
      {!isReplacing && (
        <>
          <ControlledTextField
            control={control}
            name="title"
            label="Title"
            autoCapitalize="sentences"
          />
          <ControlledField
            as={SelectField}
            control={control}
            name="category"
            label="Type"
            options={CATEGORY_OPTIONS}
          />
          <ControlledField
            as={SelectField}
            control={control}
            name="site_id"
            label="Site"
            options={
              isCompanyAdmin(membership) ? [WHOLE_COMPANY_OPTION, ...sites.options] : sites.options
            }
          />
        </>
      )}
      {canCategoryExpire(category) && (
        <ControlledField
          as={DateTimeField}
          control={control}
          name="expiry_date"
          label="Expiry date"
          help="Optional. It is flagged 30 days before."
          isClearable
        />
      )}
    </>
  );
}
