const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;
const naturalCollator = new Intl.Collator("en-GB", { numeric: true, sensitivity: "base" });

/** "1 pin", "1,250 pins". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString("en-GB")} ${count === 1 ? singular : plural}`;
}

/** "380 KB", "4.2 MB", "38 MB". */
export function formatByteCount(byteCount) {
  if (byteCount < BYTES_PER_MEGABYTE) return `${Math.ceil(byteCount / BYTES_PER_KILOBYTE)} KB`;
  const megabytes = byteCount / BYTES_PER_MEGABYTE;
  return `${megabytes.toFixed(megabytes < 10 ? 1 : 0)} MB`;
}

/** Comparator that puts "FD-9" before "FD-10". */
export function compareText(left, right) {
  return naturalCollator.compare(left, right);
}

/** True when every word of `searchText` occurs in one of `values`, ignoring case. */
export function matchesSearch(searchText, ...values) {
  const searchedText = values.join(" ").toLowerCase();
  return searchText
    .toLowerCase()
    .split(/\s+/)
    .every((word) => searchedText.includes(word));
}
