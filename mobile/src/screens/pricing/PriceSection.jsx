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
import { StyleSheet } from "react-native";
import FieldError from "../../components/inputs/FieldError.jsx";
import Banner from "../../components/ui/Banner.jsx";
import Button from "../../components/ui/Button.jsx";
import Card from "../../components/ui/Card.jsx";
import { useRates } from "../../hooks/useRates.js";
import { SPACING } from "../../styles/index.js";
import PriceSummary from "./PriceSummary.jsx";
import RateLineEditor from "./RateLineEditor.jsx";
import RatePickerSheet from "./RatePickerSheet.jsx";
import { useLinkedRateLines } from "./useLinkedRateLines.js";

function getNotice(rates, rateLinks) {
  if (rates.status === "loading") return null;
  if (rates.status !== "ready") return "The schedule of rates is not on this phone yet.";
  const missingCodes = rateLinks
    .map((link) => link.rate_code)
    .filter((code) => !rates.ratesByCode.has(getRateCodeKey(code)));
  if (missingCodes.length === 0) return null;
  return `No longer in the schedule of rates: ${missingCodes.join(", ")}. Tell your company admin.`;
}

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
  const rates = useRates();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const isLinked = appliesLinks && outcome !== "no_access" && template.rate_links.length > 0;
  useLinkedRateLines({
    control,
    template,
    isEnabled: isLinked,
    ratesByCode: rates.ratesByCode,
    rateLines,
    onRateLinesChange,
  });

  const lines = getActiveRateLines(rateLines);
  if (lines.length === 0 && rates.rows.length === 0 && !isLinked) return null;
  const { total, message } = priceRateLines(rateLines);
  const notice = getNotice(rates, isLinked ? template.rate_links : []);

  return (
    <Card outlined tone={showsErrors && message ? "danger" : "neutral"} style={styles.card}>
      <PriceSummary lineCount={lines.length} total={total} />
      {showsErrors && <FieldError message={message} />}
      {notice && <Banner rounded icon="alert-outline" message={notice} />}
      {lines.map((line) => (
        <RateLineEditor
          key={line.rate_id}
          line={line}
          showsErrors={showsErrors}
          onQuantityChange={(quantity) =>
            onRateLinesChange(setRateLineQuantity(rateLines, line.rate_id, quantity))
          }
          onRemove={() => onRateLinesChange(removeRateLine(rateLines, line.rate_id))}
        />
      ))}
      {rates.rows.length > 0 && lines.length < MAX_RATE_LINES && (
        <Button
          variant="outline"
          icon="plus"
          label="Add rate"
          onPress={() => setIsPickerVisible(true)}
        />
      )}
      <RatePickerSheet
        visible={isPickerVisible}
        rates={rates.rows}
        addedCodeKeys={lines.map((line) => getRateCodeKey(line.code))}
        onSelect={(rate) => onRateLinesChange(addRateLine(rateLines, rate))}
        onDismiss={() => setIsPickerVisible(false)}
      />
    </Card>
  );
}

export default memo(PriceSection);

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
