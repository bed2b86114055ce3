import { AppError, DEFAULT_TIME_ZONE, formatDateTime } from "@threadmark/domain";
import { Argument, Option, program } from "commander";
import { createInterface } from "node:readline/promises";
import { confirmTarget } from "./confirmTarget.js";
import * as actions from "./operatorActions.js";

const terminal = {
  print: console.log,
  async ask(question) {
    const reader = createInterface({ input: process.stdin, output: process.stdout });
    return reader.question(question).finally(() => reader.close());
  },
};

async function selectTarget(_program, command) {
  const { project, emulator, yes } = program.opts();
  const isReadOnly = command.name() === "list-companies";
  await confirmTarget({ project, emulator, yes, isReadOnly }, terminal);
  // The Admin SDK takes its target from the environment when it is first used.
  process.env.GOOGLE_CLOUD_PROJECT = project;
  process.env.FIREBASE_CONFIG = JSON.stringify({ projectId: project });
  if (emulator) {
    process.env.FIRESTORE_EMULATOR_HOST = emulator;
    process.env.METADATA_SERVER_DETECTION = "none";
  }
}

function printInvitation({ email, code, expires_at }) {
  console.log(`Invitation code for ${email}: ${code} (expires ${formatDateTime(expires_at)})`);
}

program
  .name("npm run operator --")
  .description("Manages companies and their paid features.")
  .requiredOption("--project <id>", "the Firebase project id")
  .addOption(
    new Option("--emulator <host:port>", "use this Firestore emulator").env(
      "FIRESTORE_EMULATOR_HOST",
    ),
  )
  .option("--yes", "write to a real project without asking")
  .configureHelp({ showGlobalOptions: true })
  .hook("preAction", selectTarget);

program
  .command("list-companies")
  .description("list every company with its id, subscription and credits")
  .action(async () => {
    const columns = ["id", "name", "subscription_status", "credits", "extended_timesheets"];
    console.table(await actions.listCompanies(), columns);
  });

program
  .command("create-company")
  .description("create a company with the starter templates, and invite its first admin")
  .argument("<name>")
  .argument("<admin-email>")
  .option("--time-zone <name>", "an IANA time zone", DEFAULT_TIME_ZONE)
  .action(async (name, admin_email, { timeZone }) => {
    const result = await actions.createCompany({ name, admin_email, time_zone: timeZone });
    console.log(`Created ${result.company.name} with id ${result.company.id}`);
    printInvitation(result.invitation);
  });

program
  .command("invite-admin")
  .description("invite a company admin, as when the first code has expired")
  .argument("<company-id>")
  .argument("<email>")
  .action(async (companyId, email) => {
    printInvitation(await actions.inviteCompanyAdmin(companyId, email));
  });

program
  .command("set-subscription")
  .description("renew or lapse a subscription")
  .argument("<company-id>")
  .addArgument(new Argument("<status>").choices(["active", "lapsed"]))
  .action(async (companyId, status) => {
    const company = await actions.updateCompany(companyId, { subscription_status: status });
    console.log(`${company.name}: subscription ${status}`);
  });

program
  .command("add-credits")
  .description("add credits, with a ledger entry")
  .argument("<company-id>")
  .argument("<count>", "a whole number", Number)
  .action(async (companyId, count) => {
    const { company, credits } = await actions.addCredits(companyId, count);
    console.log(`${company.name}: balance ${credits}`);
  });

program
  .command("set-extended-timesheets")
  .description("switch overtime, travel and approvals on or off")
  .argument("<company-id>")
  .addArgument(new Argument("<state>").choices(["on", "off"]))
  .action(async (companyId, state) => {
    const company = await actions.updateCompany(companyId, { extended_timesheets: state === "on" });
    console.log(`${company.name}: extended timesheets ${state}`);
  });

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof AppError)) throw error;
  program.error(error.message);
}
