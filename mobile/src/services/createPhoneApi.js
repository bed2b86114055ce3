import { createApi } from "@threadmark/api";
import { getReactNativePersistence } from "firebase/auth";
import { createAuthStorage } from "./createAuthStorage.js";

/** The Firebase client, with its session token in `secureStore`. */
export function createPhoneApi({ settings, secureStore, appName }) {
  const persistence = getReactNativePersistence(createAuthStorage(secureStore));
  return createApi({ settings, persistence, appName });
}
