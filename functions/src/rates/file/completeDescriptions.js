import { getRateCodeKey, RATE_LIMITS } from "@threadmark/domain";
import { compact } from "es-toolkit";

// Where a code continues its parent's: 1.7|.2, FS-1|/2, 1.7|(a) and 1.7|a.
const CODE_BOUNDARY_PATTERN = /[./( -]|(?<=\d)(?=[A-Z])/g;
// Descriptions that name no work: "over 600 mm", "not exceeding 2 m²", "110 mm dia".
const RANGE_PATTERN = /^(over|under|above|below|up ?to|(not )?exceeding|n\.?e\.?|[<>≤≥]=?) ?\d/i;
const SIZE_PATTERN = /^\d[\d .,x×–-]*(mm|m[2²]?)( (dia|diameter|wide|deep|thick|long))?\.?$/i;

/** A heading's code is often written "1.7." above a rate's "1.7.2". */
const getHeadingKey = (code) => getRateCodeKey(code).replace(/\.$/, "");

/** The codes above `code`, nearest first. A top-level one such as "1" is a chapter, and is left out. */
function listParentKeys(code) {
  const key = getRateCodeKey(code);
  const boundaries = [...key.matchAll(CODE_BOUNDARY_PATTERN)].slice(1);
  return boundaries.map(({ index }) => key.slice(0, index)).reverse();
}

/** The rate's own text leads, so that neighbours still differ when a screen cuts them short. */
function joinDescription(description, headingTexts) {
  const text = [description, ...headingTexts].join(" – ");
  const maxLength = RATE_LIMITS.description_length;
  return text.length > maxLength ? `${text.slice(0, maxLength - 1).toWellFormed()}…` : text;
}

/**
 * The rates of `entries` (`{ row_number, rate }`), each with the text of the `headings`
 * (`{ row_number, code, text }`) that it depends on: those whose code its own continues, or else the
 * nearest one above when its description is only a size or a range.
 */
export function completeDescriptions(entries, headings) {
  const textsByKey = new Map();
  let headingCount = 0;

  return entries.map(({ row_number, rate }) => {
    while (headings[headingCount]?.row_number < row_number) {
      const { code, text } = headings[headingCount];
      textsByKey.set(getHeadingKey(code), text);
      headingCount += 1;
    }
    const parentTexts = compact(listParentKeys(rate.code).map((key) => textsByKey.get(key)));
    const isFragment = RANGE_PATTERN.test(rate.description) || SIZE_PATTERN.test(rate.description);
    const nearestTexts = isFragment && headingCount > 0 ? [headings[headingCount - 1].text] : [];
    const headingTexts = parentTexts.length > 0 ? parentTexts : nearestTexts;
    return { ...rate, description: joinDescription(rate.description, headingTexts) };
  });
}
