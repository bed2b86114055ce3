import { createApi } from "@threadmark/api";
import { getApiSettings } from "@threadmark/dev/getApiSettings.js";
import { getTestPorts } from "@threadmark/dev/runner/backendSettings.js";
import { inMemoryPersistence } from "firebase/auth";
import { randomUUID } from "node:crypto";
import { TEST_PASSWORD } from "./emulatorClient.js";

const openApis = [];

afterEach(() => Promise.all(openApis.splice(0).map((api) => api.close())));

/** The real client, signed in as `member` unless that is null, and closed after the test. */
export async function openApi(member, ports = getTestPorts()) {
  const api = createApi({
    settings: getApiSettings(ports),
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  openApis.push(api);
  if (member) await api.signIn(member.email, TEST_PASSWORD);
  return api;
}
