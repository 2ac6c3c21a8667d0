import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { describe, expect, it } from "vitest";
import { routes } from "@shared/contract";
import type { ImportOptions, ImportPreview } from "@shared/contract/imports";
import { LIMITS } from "@shared/rules/limits";
import { serverForFile } from "../support/file-server";
import { csvOf, gridOf, LINE, workbookOf } from "../support/spreadsheets";
import type { User } from "../support/world";

const server = await serverForFile({ frozenAt: "2031-07-01T12:00:00Z" });
const vendor = await server.vendor();

const preview = (user: User, file: string | Uint8Array, options?: ImportOptions) =>
  user.ok(routes.previewImport, { file, body: options && { options: JSON.stringify(options) } });
const postReady = (user: User, { rows }: ImportPreview) =>
  user.ok(routes.postBatch, { body: { requests: rows.flatMap(({ request }) => request ?? []) } });
const numbered = (count: number) =>
  Array.from({ length: count }, (_, at) => ({ ...LINE, description: `Parcel ${at}` }));

describe("a preview", () => {
  it("names the row and field at fault, leaves the others ready, and stores nothing", async () => {
    const user = await server.vendor();
    const phones = ["01632 960001", "12", "+33 6 12 34 56 78"];
    const read = await preview(user, csvOf(phones.map((recipient_phone) => ({ ...LINE, recipient_phone }))));
    expect(
      read.rows.map(({ line, request, errors }) => [line, request?.recipient_phone, Object.keys(errors)]),
    ).toEqual([
      [2, "+441632960001", []],
      [3, undefined, ["recipient_phone"]],
      [4, "+33612345678", []],
    ]);
    expect((await user.ok(routes.listRequests)).items).toEqual([]);
    expect((await postReady(user, read)).items).toMatchObject([{ status: "open" }, { status: "open" }]);
  });

  it("reads local times in the profile's zone", async () => {
    const user = await server.vendor({ base_city: "Chicago" });
    const { rows } = await preview(user, await workbookOf({ Orders: gridOf([LINE]) }));
    expect(rows[0]?.request?.pickup_from).toBe("2031-07-18T14:00:00.000Z");
  });

  it("warns of each row that this Vendor has already posted, until it is cancelled", async () => {
    const user = await server.vendor();
    const [posted] = (await postReady(user, await preview(user, csvOf([LINE])))).items;
    const file = csvOf([LINE, LINE, { ...LINE, pickup_from: "2031-07-18 11:00" }]);
    expect((await preview(user, file)).rows).toMatchObject([
      { posted_as: posted!.reference, warnings: [`Already posted as ${posted!.reference}.`] },
      { posted_as: null, warnings: ["The same parcel as line 2."] },
      { posted_as: null, warnings: [] },
    ]);
    const untimed = await preview(user, csvOf([{ ...LINE, pickup_from: "" }]), {
      defaults: { pickup_from: "2031-07-18T10:15" },
    });
    expect(untimed.rows[0]?.posted_as).toBe(posted!.reference);
    expect((await preview(vendor, file)).rows[0]?.posted_as).toBeNull();

    await user.ok(routes.cancelRequest, { params: { id: posted!.id }, body: {} });
    expect((await preview(user, file)).rows[0]?.posted_as).toBeNull();
  });

  it("takes 2,000 rows, which then post together", async () => {
    const user = await server.vendor();
    const read = await preview(user, csvOf(numbered(LIMITS.batchRows)));
    expect((await postReady(user, read)).items).toHaveLength(LIMITS.batchRows);
  });

  it("is for Vendors only", async () => {
    const answer = await (await server.operator()).call(routes.previewImport, { file: csvOf([LINE]) });
    expect(answer.status).toBe(403);
  });

  it("refuses options that are not JSON", async () => {
    const { error } = await vendor.call(routes.previewImport, {
      file: csvOf([LINE]),
      body: { options: "{" },
    });
    expect(error?.fields).toEqual({ options: "Give the options as JSON." });
  });
});

describe("a file is refused, with the cause, when it is", () => {
  const workbookWith = async (change: (xml: string) => string) => {
    const parts = unzipSync(await workbookOf({ Orders: gridOf([LINE]) }));
    const sheet = "xl/worksheets/sheet1.xml";
    return zipSync({ ...parts, [sheet]: strToU8(change(strFromU8(parts[sheet]!))) }, { level: 1 });
  };
  const lastRow = (row: string) => workbookWith((xml) => xml.replace("</sheetData>", `${row}</sheetData>`));

  it.each<[string, () => string | Uint8Array | Promise<Uint8Array>, number, RegExp]>([
    ["empty", () => "\n", 422, /is empty/],
    ["only headings", () => Object.keys(LINE).join(), 422, /no rows under them/],
    ["cut off inside quotes", () => `${csvOf([LINE])}"9 Briggate`, 422, /line 3 is never closed/],
    ["an old .xls", () => Buffer.from("d0cf11e0a1b11ae1", "hex"), 422, /Save it as .xlsx/],
    [
      "a damaged workbook",
      async () => (await workbookOf({ Orders: gridOf([LINE]) })).subarray(0, 900),
      422,
      /damaged/,
    ],
    ["one row too long", () => csvOf(numbered(LIMITS.batchRows + 1)), 413, /more than 2,000 rows/],
    ["over 5 MB", () => "x".repeat(LIMITS.importBytes + 1), 413, /5 MB/],
    [
      "a workbook that unpacks to 30 MB",
      () => workbookWith((xml) => xml + " ".repeat(30e6)),
      413,
      /far more/,
    ],
    ["a workbook with a row off the grid", () => lastRow('<row r="4000000000"/>'), 413, /far more/],
    [
      "a workbook with a cell in the last corner",
      () => lastRow('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
      413,
      /too much/,
    ],
  ])("%s", async (_, file, status, message) => {
    const answer = await vendor.call(routes.previewImport, { file: await file() });
    expect([answer.status, answer.error?.message]).toEqual([status, expect.stringMatching(message)]);
  });
});

it("has a template whose example is sound but is never posted by mistake", async () => {
  const { text, headers } = await vendor.call(routes.importTemplate);
  expect(headers.get("content-disposition")).toContain("requests-template.csv");
  expect(Object.keys((await preview(vendor, text)).rows[0]!.errors)).toEqual(["description"]);

  const filledIn = text.replace(/Example row[^,]*/, "Books");
  const withoutHeadings = filledIn.slice(filledIn.indexOf("\n"));
  for (const file of [filledIn, withoutHeadings]) {
    expect((await preview(vendor, file)).rows).toMatchObject([
      { request: { description: "Books", budget: 25 } },
    ]);
  }
});
