import { confirmTarget } from "./confirmTarget.js";

const project = "threadmark-live";

function createTerminal(answer) {
  return { print: jest.fn(), ask: jest.fn().mockResolvedValue(answer) };
}

test("a real project is named before the question", async () => {
  const terminal = createTerminal(project);

  await confirmTarget({ project }, terminal);

  expect(terminal.print).toHaveBeenCalledWith("Target: the REAL Firebase project threadmark-live");
});

test("any answer but the project id cancels a write to a real project", async () => {
  const result = confirmTarget({ project }, createTerminal("y"));

  await expect(result).rejects.toMatchObject({ code: "cancelled" });
});

test.each([{ yes: true }, { isReadOnly: true }, { emulator: "127.0.0.1:9101" }])(
  "nothing is asked with %j",
  async (options) => {
    const terminal = createTerminal("");

    await confirmTarget({ project, ...options }, terminal);

    expect(terminal.ask).not.toHaveBeenCalled();
  },
);
