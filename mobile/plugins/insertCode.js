const { CodeGenerator } = require("expo/config-plugins");

/** Inserts `code` above the line that matches `anchor`, once for each `tag`. Throws if none matches. */
function insertCode(source, { tag, anchor, code }) {
  return CodeGenerator.mergeContents({
    src: source,
    newSrc: code,
    tag,
    anchor,
    offset: 0,
    comment: "//",
  }).contents;
}

module.exports = { insertCode };
