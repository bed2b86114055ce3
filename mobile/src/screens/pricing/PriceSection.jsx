import {
  addRateLine,
  getActiveRateLines,
  getRateCodeKey,
  MAX_RATE_LINES,
  priceRateLines,
  removeRateLine,
  setRateLineQuantity,
} from "@threadmark/domain";
import { memo, useState } from "react";
import FieldError from "../../components/inputs/FieldError.jsx";
import Banner from "../../components/ui/Banner.jsx";
import Button from "../../components/ui/Button.jsx";
import Card from "../../components/ui/Card.jsx";
import { useLinkedRates } from "../../hooks/useLinkedRates.js";
import { useHasRates } from "../../hooks/useRates.js";
import PriceSummary from "./PriceSummary.jsx";
import RateLineEditor from "./RateLineEditor.jsx";
import RatePickerSheet from "./RatePickerSheet.jsx";
import { useLinkedRateLines } from "./useLinkedRateLines.js";

/**
 * The History form's rate lines and total. `control` is the form's, whose `answers` feed the
 * template's rate links. An attempt with no access is never priced automatically.
 */
function PriceSection({
  control,
  template,
  outcome,
  rateLines,
  onRateLinesChange,
  appliesLinks = true,
  showsErrors = false,
}) {
  const hasRates = useHasRates();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const isLinked = appliesLinks && outcome !== "no_access" && template.rate_links.length > 0;
  const linkedRates = useLinkedRates(
    appliesLinks ? template.rate_links : [],
    template.published_at,
  );
  useLinkedRateLines({
    control,
    template,
    isEnabled: isLinked,
    linkedRates,
    rateLines,
    onRateLinesChange,
  });

  const lines = getActiveRateLines(rateLines);
  if (lines.length === 0 && !hasRates && !isLinked) return null;
  const { total, message } = priceRateLines(rateLines);
  const missingCodes = isLinked ? linkedRates.missingCodeKeys : [];

  return (
    <Card outlined tone={showsErrors && message ? "danger" : "neutral"}>
      <PriceSummary lineCount={lines.length} total={total} />
      {showsErrors && <FieldError message={message} />}
      {missingCodes.length > 0 && (
        <Banner
          rounded
          icon="alert-outline"
          message={`No longer in the schedule of rates: ${missingCodes.join(", ")}. Tell your company admin.`}
        />
      )}
      {lines.map((line) => (
        <RateLineEditor
          key={line.code}
          line={line}
          showsErrors={showsErrors}
          onQuantityChange={(quantity) =>
            onRateLinesChange(setRateLineQuantity(rateLines, line.code, quantity))
          }
          onRemove={() => onRateLinesChange(removeRateLine(rateLines, line.code))}
        />
      ))}
      {hasRates && lines.length < MAX_RATE_LINES && (
        <Button
          variant="outline"
          icon="plus"
          label="Add rate"
          onPress={() => setIsPickerVisible(true)}
        />
      )}
      <RatePickerSheet
        visible={isPickerVisible}
        addedCodeKeys={lines.map((line) => getRateCodeKey(line.code))}
        onSelect={(rate) => onRateLinesChange(addRateLine(rateLines, rate))}
        onDismiss={() => setIsPickerVisible(false)}
      />
    </Card>
  );
}

export default memo(PriceSection);
