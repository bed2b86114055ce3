import {
  applyPendingHistories,
  getFrequencyDays,
  getScope,
  getThumbnailPath,
} from "@threadmark/domain";
import { createQueueItem, getOwnerFields } from "../queue/createQueueItem.js";
import { buildCountChange } from "./buildCountChange.js";

function buildUploadItem(media, pin) {
  const buildStateWrite = (upload_state) => ({
    type: "update",
    collection: "media",
    id: media.id,
    data: { upload_state },
  });
  return createQueueItem({
    id: `${media.id}-upload`,
    document_id: media.id,
    kind: media.kind,
    title: `${media.kind === "video" ? "Video" : "Photo"} for ${pin.asset_ref}`,
    uploads: [getThumbnailPath({ ...media, company_id: pin.company_id }), media.storage_path],
    size_bytes: media.size_bytes,
    writes: [buildStateWrite("uploaded")],
    previews: [
      { collection: "media", id: media.id, data: {}, scope: { ...getScope(pin), pin_id: pin.id } },
    ],
    failure_writes: [buildStateWrite("failed")],
  });
}

/**
 * The history of `draft`, with its price and media documents in one batch and its files to follow.
 * `pinTemplate` is the current version of the pin's own family.
 */
export function buildHistoryItem({ draft, pin, template, pinTemplate, supersededHistory, author }) {
  const { id, media = [], rate_lines = [] } = draft;
  const buildCreate = (collection, documentId, data) => ({
    type: "create",
    collection,
    id: documentId,
    data: { ...getScope(pin), ...getOwnerFields(author), pin_id: pin.id, ...data },
  });

  const historyWrite = buildCreate("histories", id, {
    client_uuid: id,
    template_id: template.id,
    template_version: template.version,
    template_name: template.name,
    answers: draft.answers,
    outcome: draft.outcome,
    outcome_reason: draft.outcome_reason ?? null,
    used_all_checks_pass: draft.used_all_checks_pass ?? false,
    media_ids: media.map((item) => item.id),
    supersedes_id: supersededHistory?.id ?? null,
    correction_reason: draft.correction_reason ?? null,
    state: "submitted",
  });
  const priceWrites =
    rate_lines.length > 0 ? [buildCreate("historyPrices", id, { rate_lines })] : [];
  const mediaWrites = media.map(({ id: mediaId, ...fields }) =>
    buildCreate("media", mediaId, { ...fields, history_id: id, upload_state: "pending" }),
  );
  const preview = {
    ...historyWrite.data,
    created_by_name: author.name,
    effective_at: supersededHistory?.effective_at ?? author.now,
    frequency_days: getFrequencyDays(template, pinTemplate ?? template),
  };
  const nextPin = applyPendingHistories(pin, [{ ...preview, id }], author.timeZone);

  return createQueueItem({
    id,
    kind: "history",
    title: `History for ${pin.asset_ref}`,
    subtitle: template.name,
    depends_on: supersededHistory ? [pin.id, supersededHistory.id] : [pin.id],
    writes: [historyWrite, ...priceWrites, ...mediaWrites],
    previews: [{ collection: "histories", id, data: preview }],
    count_change: buildCountChange(pin, nextPin),
    follow_ups: media.map((item) => buildUploadItem(item, pin)),
  });
}
