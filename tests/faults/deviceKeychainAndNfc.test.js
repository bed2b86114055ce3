import { createAuthStorage } from "@threadmark/mobile/src/services/createAuthStorage.js";
import { createSecureStore } from "@threadmark/mobile/src/services/createSecureStore.js";
import fc from "fast-check";
import { createTestDevice } from "../support/createTestDevice.js";
import { createKeychain } from "../support/device/createKeychain.js";
import { waitUntil } from "../support/waitUntil.js";

const AUTH_KEY = "firebase:authUser:key:[DEFAULT]";

describe("the secure store", () => {
  test("returns any value under any key", async () => {
    const values = fc.string({ unit: "grapheme", maxLength: 3000, size: "max" });
    await fc.assert(
      fc.asyncProperty(fc.string({ minLength: 1 }), values, async (key, value) => {
        const secureStore = createSecureStore(createKeychain().library);
        await secureStore.setItem(key, value);
        expect(await secureStore.getItem(key)).toBe(value);
      }),
      { seed: 25, numRuns: 25 },
    );
  });

  test("keeps the previous value when a write is interrupted", async () => {
    const { library } = createKeychain();
    const secureStore = createSecureStore(library);
    await secureStore.setItem(AUTH_KEY, "a".repeat(4000));
    const { setItemAsync } = library;
    jest
      .spyOn(library, "setItemAsync")
      .mockImplementationOnce(setItemAsync)
      .mockRejectedValueOnce(new Error("Process killed"));

    await expect(secureStore.setItem(AUTH_KEY, "b".repeat(4000))).rejects.toThrow("killed");

    expect(await secureStore.getItem(AUTH_KEY)).toBe("a".repeat(4000));
  });

  test("leaves no part of a removed token", async () => {
    const { secureStore, controls } = createTestDevice();
    await secureStore.setItem(AUTH_KEY, "a".repeat(9000));
    await secureStore.setItem(AUTH_KEY, "b");
    await secureStore.removeItem(AUTH_KEY);
    expect(controls.keychainValues.size).toBe(0);
  });
});

describe("Auth's storage", () => {
  test("waits for a locked keychain, and does not report the session as absent", async () => {
    const { secureStore, controls } = createTestDevice();
    await secureStore.setItem(AUTH_KEY, "session");
    controls.setKeychainLocked(true);
    const getItem = jest.spyOn(secureStore, "getItem");

    const session = createAuthStorage(secureStore, { delay: 5, retries: Infinity }).getItem(
      AUTH_KEY,
    );
    await waitUntil(() => getItem.mock.calls.length > 2);
    controls.setKeychainLocked(false);

    expect(await session).toBe("session");
  });

  test("accepts a new sign-in over an entry that can never be read", async () => {
    const { secureStore, controls } = createTestDevice();
    await secureStore.setItem(AUTH_KEY, "session");
    controls.keychainValues.forEach((_, key, values) => values.set(key, "undecryptable"));
    const authStorage = createAuthStorage(secureStore, { delay: 0, retries: 2 });

    expect(await authStorage.getItem(AUTH_KEY)).toBeNull();
    await authStorage.setItem(AUTH_KEY, "new session");

    expect(await authStorage.getItem(AUTH_KEY)).toBe("new session");
  });
});

describe("the NFC reader", () => {
  async function readTag({ nfc, controls }, tag) {
    const uid = nfc.readUid({ signal: new AbortController().signal });
    await waitUntil(controls.isNfcListening);
    controls.presentNfcTag(tag);
    return uid;
  }

  test("gives one UID for an ISO 15693 tag on Android and iOS", async () => {
    const androidTag = { id: "AD3C117E000104E0", techTypes: ["android.nfc.tech.NfcV"] };
    const iosTag = { id: "E00401007E113CAD", tech: "iso15693" };
    expect(await readTag(createTestDevice(), androidTag)).toBe("E00401007E113CAD");
    expect(await readTag(createTestDevice(), iosTag)).toBe("E00401007E113CAD");
  });

  test("does not reverse a 7-byte UID", async () => {
    const tag = { id: "04a31b225c61e0", techTypes: ["android.nfc.tech.NfcA"] };
    expect(await readTag(createTestDevice(), tag)).toBe("04A31B225C61E0");
  });

  test("closes its request after a read", async () => {
    const device = createTestDevice();
    await readTag(device, { id: "04A31B22" });
    expect(await waitUntil(() => !device.controls.isNfcListening())).toBe(true);
  });

  test.each([0, 1, 2, 3, 4, 5, 6, 7, 8])(
    "reads again after a cancellation %i microtasks into a read",
    async (microtaskCount) => {
      const device = createTestDevice();
      const controller = new AbortController();
      const cancelledUid = device.nfc.readUid({ signal: controller.signal });
      for (let index = 0; index < microtaskCount; index += 1) await Promise.resolve();
      controller.abort();

      expect(await cancelledUid).toBeNull();
      await waitUntil(() => !device.controls.isNfcListening());
      expect(await readTag(device, { id: "04A31B22" })).toBe("04A31B22");
    },
  );
});
