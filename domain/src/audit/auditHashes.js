import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import { pick, sortBy } from "es-toolkit";
import { stringify } from "safe-stable-stringify";

// Stored hashes depend on these lists: a change to one needs a new format version.
const EVENT_FIELDS = [
  "company_id",
  "pin_id",
  "sequence",
  "previous_hash",
  "action",
  "entity_collection",
  "entity_id",
  "entity_label",
  "actor_id",
  "actor_name",
  "occurred_at",
  "before",
  "after",
];
const HISTORY_FIELDS = [
  "id",
  "pin_id",
  "template_id",
  "template_version",
  "template_name",
  "answers",
  "outcome",
  "outcome_reason",
  "used_all_checks_pass",
  "media_ids",
  "supersedes_id",
  "correction_reason",
  "created_by",
  "created_by_name",
  "created_at",
  "received_at",
  "effective_at",
  "frequency_days",
  "validation_error",
];
const MEDIA_FIELDS = [
  "id",
  "kind",
  "field_key",
  "storage_path",
  "size_bytes",
  "duration_s",
  "captured_at",
  "source",
  "markup",
];

/** SHA-256, in hex, of the JSON of `value` with its keys sorted. */
export function calculateHash(value) {
  return bytesToHex(sha256(utf8ToBytes(stringify(value))));
}

export function calculateEventHash(event) {
  return calculateHash(pick(event, EVENT_FIELDS));
}

export function calculateHistoryHash(history, mediaItems) {
  return calculateHash({
    history: pick(history, HISTORY_FIELDS),
    media: sortBy(mediaItems, ["id"]).map((media) => pick(media, MEDIA_FIELDS)),
  });
}
