import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import iconv from "iconv-lite";
import { describe, expect, it } from "vitest";
import type { ImportOptions } from "@shared/contract/imports";
import type { Vendor } from "../../server/services/import/row-reader";
import { CSV, IN_LEEDS, preview, REQUEST, requestsIn } from "../support/import-preview";
import { csvOf, gridOf, LINE, workbookOf, type Line } from "../support/spreadsheets";

const [HEAD, ROW] = CSV.split("\n") as [string, string];

const rowWith = async (changes: Line, options?: ImportOptions) =>
  (await preview(csvOf([{ ...LINE, ...changes }]), options)).rows[0]!;

/** The sound row, with some columns taken out and others put in. */
const swapped = (dropped: (keyof typeof LINE)[], added: Line) => ({
  ...Object.fromEntries(Object.entries(LINE).filter(([name]) => !dropped.some((gone) => gone === name))),
  ...added,
});

describe("the same two requests, saved as", () => {
  const german = {
    ...LINE,
    pickup_lat: "53,7959",
    pickup_lng: "-1,5428",
    weight_kg: "2,5",
    budget: "1.250,50",
    pickup_from: "18.07.2031 09:00",
  };
  it.each<[string, string | Uint8Array]>([
    ["plain CSV", CSV],
    ["UTF-8 with a mark", `\ufeff${CSV}`],
    ["UTF-16", iconv.encode(csvOf([LINE, LINE], "\t"), "utf-16")],
    ["Windows-1252", iconv.encode(CSV, "windows-1252")],
    ["separate accents", CSV.normalize("NFD")],
    ["Windows line ends", CSV.replaceAll("\n", "\r\n")],
    ["mixed line ends", `${HEAD}\r${ROW}\r\n${ROW}`],
    ["semicolons and decimal commas", csvOf([german, german], ";")],
    ["a line that names the separator", `sep=|\n${csvOf([LINE, LINE], "|")}`],
    ["spaces after commas", [HEAD, ROW, ROW].join("\n").replace(/,(?! )/g, ", ")],
    [
      "a title, gaps and a total",
      `Orders for July, week 3\n\n${HEAD}\n${ROW}\n,,,\n  \n${ROW}\nTotal,,,,,,,5,,,,2501,,\n`,
    ],
    ["a remark in a column of its own", `${HEAD},Notes\n${ROW},\n,,,,,,,,,,,,,,Ring first\n${ROW},`],
    ["text copied from a chat", `\`\`\`csv\n${CSV}\`\`\``],
    ["two files joined", `${HEAD}\n${ROW}\n${HEAD}\n${ROW}`],
    ["a row of units", `${HEAD}\n,,,,,,,kg,,,,£,,\n${ROW}\n${ROW}`],
    [
      "headings under group names",
      `Pickup,,,Drop-off,,,Parcel,,,,,,,\n${HEAD.replace(/(pickup|dropoff)_(?=address|l)/g, "")}\n${ROW}\n${ROW}`,
    ],
  ])("%s", async (_, file) => {
    expect(await requestsIn(file)).toEqual([REQUEST, REQUEST]);
  });

  it("a workbook with real dates, a phone as a number and a cover sheet", async () => {
    const cells = {
      ...LINE,
      pickup_from: new Date("2031-07-18T09:00Z"),
      deliver_by: new Date("2031-07-18T14:30Z"),
    };
    const lines = [
      { ...cells, recipient_phone: 1632960001 },
      { ...cells, recipient_phone: 441632960001 },
    ];
    const file = await workbookOf({ Cover: [["July"]], Orders: [[], ...gridOf(lines)] });
    const read = await preview(file);
    expect(read.rows.map(({ request }) => request)).toEqual([REQUEST, REQUEST]);
    expect(read).toMatchObject({
      sheet: "Orders",
      sheets: ["Cover", "Orders"],
      rows: [{ line: 3 }, { line: 4 }],
    });
  });
});

describe("columns", () => {
  it("are known by everyday names, in any order, and joined where several make one field", async () => {
    const line = {
      "Collection time": "9am",
      "Collection date": "18 Jul 2031",
      Deadline: "14:30",
      Town: "Bradford",
      "Address line 1": "3 Cheapside",
      Coordinates: "53.7966, -1.7531",
      From: LINE.pickup_address,
      "Pickup pin": "https://maps.google.com/?q=53.7959,-1.5428",
      Surname: "Müller",
      "First name": "Zoë",
      "Tel.": "01632 960001",
      "Parcel size": "medium",
      "Weight (g)": 2500,
      Contents: LINE.description,
      "Budget (£)": "1,250.50",
      Notes: "Pays late",
    };
    const { rows, notes } = await preview(csvOf([line]));
    expect(rows[0]?.request).toEqual(REQUEST);
    expect(notes).toEqual(["Not used: “Notes”."]);
  });

  it("can be mapped by hand", async () => {
    const file = CSV.replace("recipient_name", "Empfänger");
    expect(await requestsIn(file)).toMatchObject([{ recipient_name: "Enter the recipient's name." }, {}]);
    expect(await requestsIn(file, { columns: { 12: "recipient_name", 11: null } })).toEqual(
      Array(2).fill({ ...REQUEST, budget: null }),
    );
  });

  it("lose no row when there are no headings", async () => {
    const { rows, columns } = await preview(`${ROW}\n${ROW}`);
    expect(rows.map(({ line }) => line)).toEqual([1, 2]);
    expect(columns[0]).toEqual({ heading: "", sample: LINE.pickup_address, field: null });
  });

  it("keep their places when a pasted row starts with empty cells", async () => {
    const line = { ...LINE, pickup_address: "", pickup_lat: "", pickup_lng: "" };
    const defaults = { pickup_address: LINE.pickup_address, pickup_pin: "53.7959, -1.5428" };
    expect(await requestsIn(csvOf([line], "\t"), { defaults })).toEqual([REQUEST]);
  });
});

describe("a cell", () => {
  it.each<[Line, object]>([
    [{ weight_kg: "10 lb" }, { weight_kg: 4.536 }],
    [{ weight_kg: "2.5e0" }, { weight_kg: 2.5 }],
    [
      { weight_kg: "n/a", budget: "-" },
      { weight_kg: null, budget: null },
    ],
    [{ budget: "12,50" }, { budget: 12.5 }],
    [{ budget: "£1,250" }, { budget: 1250 }],
    [{ size: "X-Large" }, { size: "XL" }],
    [
      { pickup_lng: "(1.5428)", dropoff_lng: "1.7531-" },
      { pickup_lng: -1.5428, dropoff_lng: -1.7531 },
    ],
    [{ pickup_lng: "1.5428 W" }, { pickup_lng: -1.5428 }],
    [{ recipient_phone: "'+441632960001" }, { recipient_phone: "+441632960001" }],
    [{ recipient_phone: '="01632960001"' }, { recipient_phone: "+441632960001" }],
    [{ recipient_phone: "33612345678.0" }, { recipient_phone: "+33612345678" }],
    [{ dropoff_address: "3 Cheapside\nBradford" }, { dropoff_address: "3 Cheapside, Bradford" }],
    [
      {
        dropoff_address: "3 Cheapside, Bradford https://maps.google.com/?q=53.7,-1.7",
        dropoff_lat: "",
        dropoff_lng: "",
      },
      { dropoff_address: "3 Cheapside, Bradford", dropoff_lat: 53.7, dropoff_precision: "exact" },
    ],
    [
      { dropoff_address: "https://maps.google.com/?q=53.7,-1.7", dropoff_lat: "", dropoff_lng: "" },
      { dropoff_address: "53.7, -1.7", dropoff_lat: 53.7, dropoff_precision: "exact" },
    ],
    [{ description: "=1+1" }, { description: "=1+1" }],
    [
      { dropoff_lat: "", dropoff_lng: "" },
      { dropoff_precision: "city", dropoff_lat: 53.79391 },
    ],
  ])("%j is understood", async (changes, expected) => {
    expect((await rowWith(changes)).request).toMatchObject(expected);
  });

  it.each<[Line, string, RegExp]>([
    [{ recipient_phone: "12" }, "recipient_phone", /not a whole phone number/],
    [{ recipient_phone: "4.41633E+11" }, "recipient_phone", /spreadsheet shortened/],
    [{ size: "huge" }, "size", /“huge” is not a size/],
    [{ weight_kg: "heavy ".repeat(20) }, "weight_kg", /too long/],
    [{ weight_kg: "2 boxes" }, "weight_kg", /not a weight/],
    [{ budget: "€25" }, "budget", /in GBP/],
    [{ currency: "EUR" }, "budget", /priced in GBP/],
    [{ budget: "1.250" }, "budget", /could mean 1250 or 1.25/],
    [{ pickup_lat: "#N/A" }, "pickup_lat", /not in degrees/],
    [{ pickup_lat: "" }, "pickup_lat", /both latitude and longitude/],
    [{ pickup_lat: 153.8 }, "pickup_lat", /-90 to 90/],
    [{ dropoff_address: "Leeds", dropoff_lat: "", dropoff_lng: "" }, "dropoff_address", /only a town/],
    [
      { dropoff_address: "1 High St, Nowhereville", dropoff_lat: "", dropoff_lng: "" },
      "dropoff_address",
      /^Address not found$/,
    ],
    [
      { dropoff_address: "https://maps.app.goo.gl/abc", dropoff_lat: "", dropoff_lng: "" },
      "dropoff_address",
      /link holds no coordinates/,
    ],
    [{ pickup_from: "whenever", deliver_by: "" }, "pickup_from", /not a date and time/],
    [{ pickup_from: "2031-02-01 09:00" }, "pickup_from", /15 minutes from now/],
    [{ pickup_from: "2031-03-30 01:30" }, "pickup_from", /clocks go forward/],
    [{ pickup_from: "2031-06-31 09:00" }, "pickup_from", /not a date and time/],
    [{ deliver_by: "soon" }, "deliver_by", /not a date and time/],
  ])("%j is a fault at its field alone", async (changes, field, message) => {
    const { request, errors } = await rowWith(changes);
    expect(request).toBeNull();
    expect(errors).toEqual({ [field]: expect.stringMatching(message) });
  });

  it("with a workbook's error in it is not taken for empty", async () => {
    const parts = unzipSync(await workbookOf({ Orders: gridOf([LINE]) }));
    const sheet = "xl/worksheets/sheet1.xml";
    parts[sheet] = strToU8(
      strFromU8(parts[sheet]!).replace(/<c r="L2".*?<\/c>/, '<c r="L2" t="e"><v>#REF!</v></c>'),
    );
    expect(await requestsIn(zipSync(parts))).toEqual([{ budget: expect.any(String) }]);
  });

  it("with an unquoted comma names the cause", async () => {
    const { rows } = await preview(`${HEAD}\n${ROW.replace(`"${LINE.description}"`, "Plates, cups")}`);
    expect(rows[0]?.errors.row).toMatch(/more cells than there are headings/);
  });

  it("with swapped coordinates is warned of", async () => {
    const row = await rowWith({ dropoff_lat: LINE.dropoff_lng, dropoff_lng: LINE.dropoff_lat });
    expect(row.warnings).toEqual([expect.stringMatching(/drop-off pin is \d+ km from Bradford/)]);
  });
});

describe("a file that leaves times out takes what the form would propose", () => {
  it.each<[Line, string, string]>([
    [{}, "03-01T12:30", "03-01T14:30"],
    [
      { dropoff_address: "1 Strand, London", dropoff_lat: 51.5, dropoff_lng: -0.12 },
      "03-01T12:30",
      "03-01T19:30",
    ],
    [{ pickup_from: "2031-03-05 10:00" }, "03-05T10:00", "03-05T12:00"],
    [{ pickup_from: "15:00" }, "03-01T15:00", "03-01T17:00"],
    [{ pickup_from: "2031-03-05", deliver_by: "2031-03-06" }, "03-05T09:00", "03-06T23:59"],
    [{ pickup_from: "2031-03-01" }, "03-01T12:30", "03-01T14:30"],
    [{ deliver_by: "17:00" }, "03-01T12:30", "03-01T17:00"],
  ])("%j", async (cells, from, by) => {
    const { rows } = await preview(csvOf([swapped(["pickup_from", "deliver_by"], cells)]));
    expect(rows).toMatchObject([
      { warnings: [], request: { pickup_from: `2031-${from}:00.000Z`, deliver_by: `2031-${by}:00.000Z` } },
    ]);
  });

  it("and warns of a row that lacks what the others have", async () => {
    const { rows } = await preview(csvOf([LINE, { ...LINE, pickup_from: "" }]));
    expect(rows.map(({ warnings }) => warnings)).toEqual([[], [expect.stringMatching(/no pickup time/)]]);
  });
});

describe("the Vendor's choices", () => {
  const defaults = {
    pickup_address: "1 Park Row, York",
    pickup_pin: "53.96, -1.08",
    pickup_from: "2031-07-20T10:00",
    deliver_by: "2031-07-20T16:00",
  };

  it("fill only what a row leaves out", async () => {
    const bare = swapped(["pickup_address", "pickup_lat", "pickup_lng", "pickup_from", "deliver_by"], {});
    expect(await requestsIn(csvOf([bare]), { defaults })).toMatchObject([
      { pickup_address: "1 Park Row, York", pickup_lat: 53.96, pickup_from: "2031-07-20T09:00:00.000Z" },
    ]);
    expect(await requestsIn(CSV, { defaults })).toEqual([REQUEST, REQUEST]);
  });

  it("never put the default pin on a row's own address", async () => {
    const { request } = await rowWith({ pickup_lat: "", pickup_lng: "" }, { defaults });
    expect(request).toMatchObject({ pickup_precision: "city", pickup_lng: -1.54785 });
  });

  it("give a bare date its time of day, and a bare time its date", async () => {
    expect(
      (await rowWith({ pickup_from: "2031-07-18", deliver_by: "15:00" }, { defaults })).request,
    ).toMatchObject({
      pickup_from: "2031-07-18T09:00:00.000Z",
      deliver_by: "2031-07-18T14:00:00.000Z",
    });
  });

  it("replace a row's cells, in kilograms whatever the column's unit", async () => {
    const file = csvOf([
      swapped(["weight_kg"], { "Weight (lb)": "heavy", recipient_phone: "12", dropoff_lat: "?" }),
    ]);
    const fixes = {
      2: { recipient_phone: "01632 960001", weight_kg: "2.5", dropoff_pin: "53.7966 -1.7531" },
    };
    expect(await requestsIn(file, { fixes })).toEqual([REQUEST]);
  });

  it("settle dates that could be read either way, which otherwise follow the Vendor's country", async () => {
    const file = csvOf([{ ...LINE, pickup_from: "04/05/2031 09:00", deliver_by: "04/05/2031 12:00" }]);
    const dayOf = async (...choices: [ImportOptions?, Vendor?]) => {
      const { rows, date_order, notes } = await preview(file, ...choices);
      expect(notes[0]).toMatch(/could be read either way/);
      return [date_order, rows[0]?.request?.pickup_from.slice(0, 10)];
    };
    expect(await dayOf()).toEqual(["day_first", "2031-05-04"]);
    expect(await dayOf({ date_order: "month_first" })).toEqual(["month_first", "2031-04-05"]);
    expect(await dayOf({}, { ...IN_LEEDS, country: "US" })).toEqual(["month_first", "2031-04-05"]);
  });
});
