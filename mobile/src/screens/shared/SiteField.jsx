import { useState } from "react";
import PickerField from "../../components/inputs/PickerField.jsx";
import { useSite } from "../../hooks/useSite.js";
import SiteSheet from "./SiteSheet.jsx";

/** Chooses a site. `noSiteLabel` adds a first option, whose value is null. */
export default function SiteField({ value, noSiteLabel, onChange, ...fieldProps }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { site } = useSite(value);

  return (
    <>
      <PickerField
        valueText={value === null ? noSiteLabel : site?.name}
        onPress={() => setIsSheetVisible(true)}
        {...fieldProps}
      />
      <SiteSheet
        visible={isSheetVisible}
        title={fieldProps.label}
        value={value}
        mapOptions={(options) =>
          noSiteLabel ? [{ value: null, label: noSiteLabel }, ...options] : options
        }
        onSelect={onChange}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}
