import { getTestPorts, PROJECT_ID } from "@threadmark/dev/runner/backendSettings.js";
import { STARTER_TEMPLATES } from "@threadmark/domain";
import * as actions from "@threadmark/functions/src/operator/operatorActions.js";
import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { promisify } from "node:util";
import { listDocuments, readDocument } from "../../support/emulatorClient.js";
import { createCompany } from "../../support/fixtures.js";
import { runCommandAs } from "../../support/runCommandAs.js";

const EMULATOR = `127.0.0.1:${getTestPorts().firestore}`;

async function runOperator(...commandArguments) {
  const { stdout } = await promisify(execFile)(process.execPath, [
    "functions/src/operator/runOperatorCommand.js",
    ...["--project", PROJECT_ID, "--emulator", EMULATOR],
    ...commandArguments,
  ]);
  return stdout;
}

function buildCompanyInput(overrides) {
  const admin_email = `${randomUUID()}@threadmark.example`;
  return { name: "Kestrel Safety", admin_email, time_zone: "Europe/London", ...overrides };
}

test("the code that create-company prints makes its holder the company admin", async () => {
  const user = { user_id: randomUUID(), email: `${randomUUID()}@threadmark.example` };
  const output = await runOperator("create-company", "Kestrel Safety", user.email);

  await runCommandAs(user, "acceptInvitation", { code: output, display_name: "Ada Byrne" });

  const [, company_id] = output.match(/with id (\S+)/);
  expect(await listDocuments("memberships", { user_id: user.user_id })).toMatchObject([
    { company_id, role: "company_admin" },
  ]);
});

test("list-companies names its target and then each company", async () => {
  const company = await createCompany();

  const [firstLine, ...lines] = (await runOperator("list-companies")).split("\n");

  expect(firstLine).toContain(`the Firestore emulator at ${EMULATOR}`);
  expect(lines.join()).toContain(company.id);
});

test.each([
  ["set-subscription", "lapsed", { subscription_status: "lapsed" }],
  ["set-extended-timesheets", "on", { extended_timesheets: true }],
])("%s %s changes the company", async (command, value, expectedFields) => {
  const company = await createCompany();

  await runOperator(command, company.id, value);

  expect(await readDocument("companies", company.id)).toMatchObject(expectedFields);
});

test("add-credits writes the new balance to the ledger", async () => {
  const company = await createCompany({ credits: 2 });

  await runOperator("add-credits", company.id, "10");

  expect(await listDocuments("creditLedger", { company_id: company.id })).toMatchObject([
    { delta: 10, balance: 12, reason: "purchase" },
  ]);
});

test("an unknown company id ends the command with one line", async () => {
  await expect(runOperator("invite-admin", "absent", "ada@kestrel.example")).rejects.toMatchObject({
    code: 1,
    stderr: 'No company has the id "absent"\n',
  });
});

test("a new company has every starter template", async () => {
  const { company } = await actions.createCompany(buildCompanyInput());

  const templates = await listDocuments("templates", { company_id: company.id, is_current: true });

  expect(templates).toHaveLength(STARTER_TEMPLATES.length);
});

test.each([{ name: " " }, { admin_email: "ada" }, { time_zone: "Europe/Leeds" }])(
  "a company with %j is refused",
  async (overrides) => {
    const result = actions.createCompany(buildCompanyInput(overrides));

    await expect(result).rejects.toMatchObject({ code: "invalid_input" });
  },
);

test.each([0, -5, 1.5, NaN, 100_001])("adding %d credits is refused", async (count) => {
  const company = await createCompany();

  const result = actions.addCredits(company.id, count);

  await expect(result).rejects.toMatchObject({ code: "invalid_input" });
});
