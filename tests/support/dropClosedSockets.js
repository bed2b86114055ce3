import { setTimeout } from "node:timers/promises";

// A worker's keep-alive sockets outlive a test file, and loading the next file blocks the event loop
// for longer than the emulators keep them open. Without a turn of the loop, the first request would
// reuse a closed socket and fail with "other side closed".
beforeAll(() => setTimeout(20));
