import {
  canCategoryExpire,
  compareText,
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
import { CATEGORY_ICONS } from "./documentAppearance.js";

const CATEGORY_OPTIONS = DOCUMENT_CATEGORIES.map((value) => ({
  value,
  label: DOCUMENT_CATEGORY_LABELS[value],
  icon: CATEGORY_ICONS[value],
}));

function listSiteOptions(membership, sites, selectedSiteId) {
  const siteOptions = sites
    .filter((site) => !site.archived || site.id === selectedSiteId)
    .map((site) => ({ value: site.id, label: site.name }))
    .sort((left, right) => compareText(left.label, right.label));
  const companyOption = {
    value: null,
    label: WHOLE_COMPANY_LABEL,
    description: "Everyone with access to documents",
  };
  return isCompanyAdmin(membership) ? [companyOption, ...siteOptions] : siteOptions;
}

/** The fields of `documentDetailsSchema`. A new version, `isReplacing`, changes only the expiry. */
export default function DocumentFields({ control, sites, isReplacing = false }) {
  const { membership } = useSession();
  const [category, siteId] = useWatch({ control, name: ["category", "site_id"] });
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
            options={listSiteOptions(membership, sites, siteId)}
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
