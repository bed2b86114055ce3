export { registerPushToken, unregisterPushToken } from "./pushTokens.js";
export { setTaskState } from "./setTaskState.js";
