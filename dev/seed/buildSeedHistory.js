import { buildFilePath, getScope } from "@threadmark/domain";
import { buildAnswers } from "./buildAnswers.js";

const NO_ACCESS_REASON = "No answer at two visits. Card left for the resident.";
const CLOSER_MARKUP = [
  { type: "circle", color: "red", points: [0.38, 0.17, 0.54, 0.17] },
  { type: "arrow", color: "yellow", points: [0.85, 0.78, 0.64, 0.62] },
];

/**
 * One visit to `pin`: `{ history, photos }`. Each photo is `{ media, picture }`, where `picture` is
 * the argument of `renderPhoto`.
 */
export function buildSeedHistory(seed, { id, pin, kind, variant, visit, ownerFields, previousId }) {
  const template = seed.getTemplate(visit.templateName, pin.company_id);
  const sharedFields = { ...getScope(pin), ...ownerFields, pin_id: pin.id };
  const hasFailed = visit.outcome === "fail";
  const hasAccess = visit.outcome !== "no_access";
  const photos = [];

  function addPhoto(fieldKey, subject = kind) {
    const mediaId = `${id}-photo-${photos.length + 1}`;
    const showsFault = hasFailed || ["before_photo", "open_photo"].includes(fieldKey);
    photos.push({
      picture: { subject, variant, hasDefect: showsFault },
      media: {
        id: mediaId,
        ...sharedFields,
        history_id: id,
        kind: "photo",
        field_key: fieldKey,
        storage_path: buildFilePath(pin.company_id, "media", mediaId, "original.jpg"),
        duration_s: null,
        captured_at: ownerFields.created_at,
        source: "camera",
        markup: hasFailed && subject === "door" ? CLOSER_MARKUP : [],
        upload_state: "uploaded",
      },
    });
    return mediaId;
  }

  const answers = hasAccess
    ? buildAnswers(template, { kind, outcome: visit.outcome, addPhoto })
    : {};
  if (hasFailed && kind === "door") addPhoto(null, "gap");
  const history = {
    id,
    ...sharedFields,
    client_uuid: id,
    template_id: template.id,
    template_version: template.version,
    template_name: template.name,
    answers,
    outcome: visit.outcome,
    outcome_reason: hasAccess ? null : NO_ACCESS_REASON,
    used_all_checks_pass: false,
    media_ids: photos.map((photo) => photo.media.id),
    supersedes_id: visit.correctionReason ? previousId : null,
    correction_reason: visit.correctionReason ?? null,
    state: "submitted",
  };
  return { history, photos };
}
