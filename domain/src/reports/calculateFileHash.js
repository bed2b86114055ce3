import { sha256 } from "@noble/hashes/sha2";
import { bytesToHex } from "@noble/hashes/utils";

/** SHA-256 of `bytes` in hex, as `sha256sum` prints it. */
export function calculateFileHash(bytes) {
  return bytesToHex(sha256(bytes));
}
