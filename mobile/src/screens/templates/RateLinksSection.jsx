import { formatUnitPrice, getRateCodeKey, TEMPLATE_LIMITS } from "@threadmark/domain";
import { useState } from "react";
import FieldError from "../../components/inputs/FieldError.jsx";
import AppText from "../../components/ui/AppText.jsx";
import Button from "../../components/ui/Button.jsx";
import EmptyState from "../../components/ui/EmptyState.jsx";
import IconButton from "../../components/ui/IconButton.jsx";
import ListRow from "../../components/ui/ListRow.jsx";
import { useToast } from "../../components/ui/useToast.js";
import { useLinkedRates } from "../../hooks/useLinkedRates.js";
import { useHasRates } from "../../hooks/useRates.js";
import RatePickerSheet from "../pricing/RatePickerSheet.jsx";
import RateLinkDialog from "./RateLinkDialog.jsx";
import { setRateLink } from "./templateDraft.js";
import { describeLinkQuantity } from "./templateText.js";

const LINK_HELP = "A linked rate is added to each history by itself. The operative can adjust it.";
const NO_SCHEDULE_HELP =
  "Once you have a schedule of rates, link rates here to price each history.";
const MISSING_RATE_MESSAGE = "This code is not in the schedule of rates, so it adds nothing.";

export default function RateLinksSection({ content, getMessage, onEdit }) {
  const { rate_links: links, fields } = content;
  const hasRates = useHasRates();
  const { ratesByCode, missingCodeKeys } = useLinkedRates(links);
  const showToast = useToast();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [editing, setEditing] = useState(null);

  function handleSave(link) {
    onEdit((current) => setRateLink(current, editing.index, link));
    setEditing(null);
  }

  function handleRemove(link, index) {
    onEdit((current) => setRateLink(current, index, null));
    showToast(`${link.rate_code} unlinked`, {
      label: "Undo",
      onPress: () => onEdit((current) => setRateLink(current, current.rate_links.length, link)),
    });
  }

  function renderLink(link, index) {
    const codeKey = getRateCodeKey(link.rate_code);
    const rate = ratesByCode.get(codeKey);
    const isMissing = missingCodeKeys.includes(codeKey);
    return (
      <ListRow
        key={index}
        overline={rate && `${link.rate_code} · ${formatUnitPrice(rate)}`}
        title={rate?.description ?? link.rate_code}
        subtitle={describeLinkQuantity(link, fields)}
        action={
          <IconButton
            icon="link-variant-off"
            tone="secondary"
            label={`Unlink ${link.rate_code}`}
            onPress={() => handleRemove(link, index)}
          />
        }
        onPress={() => setEditing({ rate, link, index })}
      >
        <FieldError
          message={isMissing ? MISSING_RATE_MESSAGE : getMessage(`rate_links.${index}`)}
        />
      </ListRow>
    );
  }

  return (
    <>
      {links.length === 0 ? (
        <EmptyState
          compact
          icon="currency-gbp"
          title="No linked rates"
          message={hasRates ? LINK_HELP : NO_SCHEDULE_HELP}
        />
      ) : (
        <AppText variant="caption" tone="secondary">
          {LINK_HELP}
        </AppText>
      )}
      {links.map(renderLink)}
      {hasRates && links.length < TEMPLATE_LIMITS.rate_link_count && (
        <Button
          variant="outline"
          icon="link-variant"
          label="Link a rate"
          onPress={() => setIsPickerVisible(true)}
        />
      )}
      <RatePickerSheet
        visible={isPickerVisible}
        onSelect={(rate) =>
          setEditing({
            rate,
            link: { rate_code: rate.code, quantity: "1", field_key: null },
            index: links.length,
          })
        }
        onDismiss={() => setIsPickerVisible(false)}
      />
      {editing && (
        <RateLinkDialog
          link={editing.link}
          rate={editing.rate}
          fields={fields}
          onSave={handleSave}
          onDismiss={() => setEditing(null)}
        />
      )}
    </>
  );
}
