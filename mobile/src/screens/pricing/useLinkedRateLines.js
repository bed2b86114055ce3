import { applyLinkedQuantities, calculateLinkedQuantities } from "@threadmark/domain";
import { isEqual, uniq, zipObject } from "es-toolkit";
import { useEffect, useMemo } from "react";
import { useWatch } from "react-hook-form";

/** The linked number fields, and the fields that could hide them. */
function listWatchedKeys({ rate_links, fields }) {
  const linkedKeys = rate_links.flatMap((link) => link.field_key ?? []);
  if (linkedKeys.length === 0) return [];
  return uniq([...linkedKeys, ...fields.flatMap((field) => field.show_when?.field_key ?? [])]);
}

/** Keeps the linked lines among `rateLines` in step with the form's answers. */
export function useLinkedRateLines({
  control,
  template,
  isEnabled,
  linkedRates,
  rateLines,
  onRateLinesChange,
}) {
  const watchedKeys = useMemo(() => listWatchedKeys(template), [template]);
  const name = useMemo(() => watchedKeys.map((key) => `answers.${key}`), [watchedKeys]);
  const watchedValues = useWatch({ control, name });

  useEffect(() => {
    const quantities = isEnabled
      ? calculateLinkedQuantities(template, zipObject(watchedKeys, watchedValues))
      : new Map();
    const linkedLines = applyLinkedQuantities(rateLines, quantities, linkedRates);
    if (!isEqual(linkedLines, rateLines)) onRateLinesChange(linkedLines);
  }, [template, isEnabled, watchedKeys, watchedValues, linkedRates, rateLines, onRateLinesChange]);
}
