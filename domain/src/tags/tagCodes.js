import { calculateHash } from "../audit/auditHashes.js";
import { AppError } from "../errors/AppError.js";

export const MAX_TAG_CODE_LENGTH = 500;
export const TAG_KIND_LABELS = { label: "Label", qr: "QR", nfc: "NFC" };

// Without the characters that are mistaken for each other on a worn label: 0, O, 1, I, L and U.
const LABEL_ALPHABET = "23456789ABCDEFGHJKMNPQRSTVWXYZ";
const LABEL_CODE_LENGTH = 9;
const LABEL_CODE_PATTERN = new RegExp(`^[${LABEL_ALPHABET}]{${LABEL_CODE_LENGTH}}$`);

const URL_PATTERN = /^HTTPS?:\/\/[^/?#]+(.*)$/;
const SERIAL_PATTERN = /^[\w-]{4,}$/;
const COLON_SEPARATED_UID_PATTERN = /^[\dA-F]{2}(:[\dA-F]{2}){3,}$/;
const INVISIBLE_CHARACTERS = /[\s\u0000-\u001F\u007F\u00AD\u200B-\u200F\u2060]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;

/**
 * A supplier's label holds a URL that ends in the serial printed beside it. When the URL's last
 * value is not plainly that serial (".../1042/view"), the whole URL is the code, so that two
 * different labels do not become one.
 */
function getUrlCode(url, pathAndQuery) {
  const values = pathAndQuery.split(/[/?&=#]/).filter(Boolean);
  const serial = values.at(-1) ?? "";
  const hasDigit = (value) => /\d/.test(value);
  const isSerial =
    SERIAL_PATTERN.test(serial) && hasDigit(serial) && !values.slice(0, -1).some(hasDigit);
  return isSerial ? serial : url;
}

/** The one spelling of a scanned or typed code. Hyphens count: FD-1-11 is not FD-11-1. */
export function normalizeTagCode(text) {
  const compactText = text
    .normalize("NFKC")
    .toUpperCase()
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(DASHES, "-")
    .normalize("NFC");
  const urlMatch = URL_PATTERN.exec(compactText);
  const code = urlMatch ? getUrlCode(compactText, urlMatch[1]) : compactText;
  if (code === "") throw new AppError("tag_code_empty", "The tag code has no visible characters");
  if (code.length > MAX_TAG_CODE_LENGTH) {
    throw new AppError("tag_code_too_long", `The tag code has ${code.length} characters`);
  }
  return COLON_SEPARATED_UID_PATTERN.test(code) ? code.replaceAll(":", "") : code;
}

/** The id of the tag with a normalised `code`, which makes a code unique in its company. */
export function getTagId(companyId, code) {
  return `${companyId}_${calculateHash(code)}`;
}

/** A code for a printed label, from a random `seed` such as a UUID. */
export function createLabelCode(seed) {
  return calculateHash(seed)
    .match(/.{4}/g)
    .slice(0, LABEL_CODE_LENGTH)
    .map((digits) => LABEL_ALPHABET[parseInt(digits, 16) % LABEL_ALPHABET.length])
    .join("");
}

/** A code for reading aloud or typing: "7K4 M2Q 9XR" for one of our labels, any other as it is. */
export function formatTagCode(code) {
  return LABEL_CODE_PATTERN.test(code) ? code.match(/.{3}/g).join(" ") : code;
}

/** "QR 7K4 M2Q 9XR". */
export function formatTag(tag) {
  return `${TAG_KIND_LABELS[tag.kind]} ${formatTagCode(tag.code)}`;
}
