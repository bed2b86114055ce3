const MAX_SEGMENT_LENGTH = 80;

/** `text` as one segment of a path that Windows, macOS and Linux all accept. */
export function cleanFileName(text) {
  const characters = [...text.replace(/[\p{Cc}<>:"/\\|?*]/gu, "-")].slice(0, MAX_SEGMENT_LENGTH);
  const name = characters.join("").replace(/^[.\s]+|[.\s]+$/g, "") || "Unnamed";
  return name.replace(/^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i, "$1_");
}

/** Returns `allocateName(name)`, which numbers a name that it has given before, in any case. */
export function createNameAllocator(reservedNames = []) {
  const usedNames = new Set(reservedNames.map((name) => name.toLowerCase()));
  return function allocateName(name) {
    let candidate = name;
    for (let number = 2; usedNames.has(candidate.toLowerCase()); number += 1) {
      candidate = `${name} (${number})`;
    }
    usedNames.add(candidate.toLowerCase());
    return candidate;
  };
}
