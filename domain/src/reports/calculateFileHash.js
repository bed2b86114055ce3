import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex } from "@noble/hashes/utils.js";

/** SHA-256 of `bytes` in hex, as `sha256sum` prints it. */
export function calculateFileHash(bytes) {
  return bytesToHex(sha256(bytes));
}
