import { AppError } from "@threadmark/domain";
import { createPushGateway } from "./createPushGateway.js";

const COMPANY = { companyId: "northgate" };

function createGateway({ serverErrorCode, library }) {
  async function runCommand() {
    if (serverErrorCode) throw new AppError(serverErrorCode, "The command failed");
  }
  return createPushGateway({
    library: {
      getDevicePushTokenAsync: async () => ({ type: "ios", data: "device-token" }),
      ...library,
    },
    api: { runCommand },
    createId: () => "request",
  });
}

test("register returns the token that the server accepted", async () => {
  expect(await createGateway({}).register(COMPANY)).toBe("device-token");
});

test("register returns null when the server has no provider", async () => {
  expect(await createGateway({ serverErrorCode: "push_unavailable" }).register(COMPANY)).toBeNull();
});

test("register returns null when the build has no push credentials", async () => {
  const library = { getDevicePushTokenAsync: () => Promise.reject(new Error("No credentials")) };

  expect(await createGateway({ library }).register(COMPANY)).toBeNull();
});

test("register rejects when the server gives no answer", async () => {
  await expect(
    createGateway({ serverErrorCode: "timeout" }).register(COMPANY),
  ).rejects.toMatchObject({ code: "timeout" });
});

test("a logout while offline still ends the phone's registration", async () => {
  const library = { unregisterForNotificationsAsync: jest.fn() };
  const gateway = createGateway({ serverErrorCode: "unreachable", library });

  await Promise.allSettled([gateway.unregister({ companyId: null })]);

  expect(library.unregisterForNotificationsAsync).toHaveBeenCalled();
});

test("onMessage reports pushes and not local reminders", () => {
  const notifications = ["date", "push"].map((type) => ({
    request: { trigger: { type }, content: { title: type } },
  }));
  const library = {
    addNotificationReceivedListener: (listener) =>
      notifications.forEach((notification) => listener(notification)),
  };
  const callback = jest.fn();

  createGateway({ library }).onMessage(callback);

  expect(callback.mock.calls).toEqual([[{ title: "push" }]]);
});
