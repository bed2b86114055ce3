import { mapValues } from "es-toolkit";

// The client and Admin SDKs each have their own Timestamp class, and both accept a Date.

/** Replaces each top-level ISO instant in a field ending `_at` with a Date, for writing. */
export function encodeTimestamps(data) {
  return mapValues(data, (value, field) =>
    field.endsWith("_at") && typeof value === "string" && value.includes("T")
      ? new Date(value)
      : value,
  );
}

/** A Firestore snapshot as a plain document, with its `id` and with ISO instants for timestamps. */
export function decodeSnapshot(snapshot) {
  const data = mapValues(snapshot.data(), (value) =>
    typeof value?.toDate === "function" ? value.toDate().toISOString() : value,
  );
  return { ...data, id: snapshot.id };
}
