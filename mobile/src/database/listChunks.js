import { pick, range, sortBy } from "es-toolkit";

// Android cannot read a value over 2 MB, and a character takes up to 3 bytes.
const MAX_CHUNK_LENGTH = 400_000;
// A lookup parses a whole chunk. This is about 50 pins.
const MAX_INDEXED_CHUNK_LENGTH = 32_000;

/** Consecutive `rows` as `{ text, firstRow, lastRow }`. Only a single row can exceed `maxLength`. */
function splitRows(rows, maxLength) {
  const groups = [];
  let groupLength = Infinity;
  for (const row of rows) {
    const text = JSON.stringify(row);
    if (groupLength + text.length > maxLength) {
      groups.push({ texts: [], firstRow: row });
      groupLength = 0;
    }
    groups.at(-1).texts.push(text);
    groups.at(-1).lastRow = row;
    groupLength += text.length;
  }
  return groups.map(({ texts, ...bounds }) => ({ ...bounds, text: `[${texts.join(",")}]` }));
}

function buildSortedChunks(rows, field) {
  const sortedRows = sortBy(rows, [(row) => row[field]]);
  return splitRows(sortedRows, MAX_INDEXED_CHUNK_LENGTH).map(({ text, firstRow, lastRow }) => ({
    text,
    range: [field, firstRow[field], lastRow[field]],
  }));
}

/**
 * The chunks of a list, as `{ text, range }`. With `indexedFields`, the rows are sorted by the first,
 * and `range` is `[field, first value, last value]`. Each other field adds the chunks of a secondary
 * index, whose entries hold that field and the first.
 */
export function buildChunks(rows, indexedFields) {
  if (!indexedFields) return splitRows(rows, MAX_CHUNK_LENGTH);
  const [sortField, ...secondaryFields] = indexedFields;
  const buildEntries = (field) =>
    rows.filter((row) => row[field] !== null).map((row) => pick(row, [field, sortField]));
  return [
    ...buildSortedChunks(rows, sortField),
    ...secondaryFields.flatMap((field) => buildSortedChunks(buildEntries(field), field)),
  ];
}

/** The indexes of the chunks that hold a list's rows, without those of its secondary indexes. */
export function selectRowChunks({ chunk_count, chunk_ranges, indexed_fields }) {
  return range(chunk_count).filter(
    (index) => !indexed_fields || chunk_ranges[index][0] === indexed_fields[0],
  );
}

/** The indexes of the chunks, sorted by `field`, whose range includes one of `values`. */
export function selectChunksByValue({ chunk_count, chunk_ranges }, field, values) {
  return range(chunk_count).filter((index) => {
    const [rangeField, firstValue, lastValue] = chunk_ranges[index];
    return (
      rangeField === field && values.some((value) => firstValue <= value && value <= lastValue)
    );
  });
}

export function filterByField(rows, field, values) {
  return rows.filter((row) => values.includes(row[field]));
}
