import { once } from "node:events";
import net from "node:net";
import { checkPrerequisites, findProgram } from "./checkPrerequisites.js";

test("a missing program is named with its remedy", () => {
  const environment = jest.replaceProperty(process.env, "PATH", "");

  expect(() => findProgram("java")).toThrow('"java" is not on PATH. Install Java 17 or later.');
  environment.restore();
});

test("a busy port is named with the variable that moves it", async () => {
  const server = net.createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address();

  const check = checkPrerequisites({ auth: port }, "THREADMARK_DEV_PORT").finally(() =>
    server.close(),
  );

  await expect(check).rejects.toThrow(
    `Port ${port} (auth) is in use. Stop that process, or set THREADMARK_DEV_PORT to another base port.`,
  );
});
