import { expect, test } from "@jest/globals";
import { buildSync } from "esbuild";
import * as fc from "fast-check";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { createFileRepository } from "..";
import { everythingIn } from "./support/entities";
import { folderFiles } from "./support/folder-files";
import { scratchFolder } from "./support/scratch";
import { areaAfter } from "./support/writer-script";

test("a process killed at 200 random moments leaves every acknowledged change and no half of one", async () => {
  const writer = join(scratchFolder(), "writer.cjs");
  buildSync({
    entryPoints: [join(__dirname, "support/busy-writer.ts")],
    outfile: writer,
    bundle: true,
    platform: "node",
  });

  for (const delayMs of fc.sample(fc.noBias(fc.nat(80)), { seed: 3, numRuns: 200 })) {
    const folder = scratchFolder();
    const child = spawn(process.execPath, [writer, folder], {
      stdio: ["ignore", "pipe", "inherit"],
    });
    let printed = "";
    child.stdout
      .on("data", (chunk) => (printed += chunk))
      .once("data", () => setTimeout(() => child.kill("SIGKILL"), delayMs));
    const [, signal] = await once(child, "close");
    const acknowledged = Number(printed.trim().split("\n").at(-1));

    const { areas, faults } = await everythingIn(
      createFileRepository(folderFiles(folder)),
      folderFiles(folder),
    );
    expect({ signal, faults }).toEqual({ signal: "SIGKILL", faults: [] });
    expect([areaAfter(acknowledged), areaAfter(acknowledged + 1)]).toContainEqual(areas.ridge);
  }
}, 600_000);
