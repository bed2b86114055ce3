import { createApi } from "@threadmark/api";
import { getReactNativePersistence } from "firebase/auth";

/** The Firebase client, with its session token in `secureStore`. */
export function createPhoneApi({ settings, secureStore }) {
  return createApi({ settings, persistence: getReactNativePersistence(secureStore) });
}
