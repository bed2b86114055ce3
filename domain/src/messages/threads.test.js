import { countUnreadMessages } from "./threads.js";

const thread = { message_count: 5, counts_by_author: { sam: 2, priya: 3 } };

test("a user's own messages are not unread", () => {
  expect(countUnreadMessages(thread, undefined, "sam")).toBe(3);
});

test("a read count that is ahead of a cached thread gives no unread messages", () => {
  expect(countUnreadMessages(thread, { read_count: 4 }, "sam")).toBe(0);
});
