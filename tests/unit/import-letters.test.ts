import iconv from "iconv-lite";
import { describe, expect, it } from "vitest";
import { CODE_PAGE_NAMES, codePageIn } from "@shared/rules/code-pages";
import { readDelimited } from "../../server/integrations/spreadsheet/delimited";
import { CSV, preview, REQUEST, requestsIn } from "../support/import-preview";
import { csvOf, LINE } from "../support/spreadsheets";

const PLAIN_LINE = { ...LINE, recipient_name: "Mo Khan", description: "Keys" };

it.each([
  ["GB", "windows-1252", "Café Noël"],
  ["GB", "windows-1252", "Bob’s £5 shop"],
  ["DE", "windows-1252", "Osnabrück"],
  ["ES", "windows-1252", "Muñoz €"],
  ["PL", "windows-1250", "Paweł Woźniak"],
  ["RU", "windows-1251", "Иван Петров"],
  ["GR", "windows-1253", "Γιώργος"],
  ["TR", "windows-1254", "Ayşe Yılmaz"],
  ["IL", "windows-1255", "דוד כהן"],
  ["EG", "windows-1256", "أحمد"],
  ["LT", "windows-1257", "Žemaitė"],
  ["VN", "windows-1258", "Lê Văn Đông"],
  ["TH", "cp874", "สมชาย"],
  ["JP", "shift_jis", "山田"],
  ["KR", "cp949", "김민준"],
  ["CN", "gbk", "王伟"],
  ["TW", "big5", "陳大文"],
  ["JP", "utf-8", "Zoë 山田"],
  ["GB", "utf-16le", "Zoë 山田"],
])("reads what Excel in %s saves as %s: %s", (country, encoding, name) => {
  const bytes = iconv.encode(`name,size\n${name},M\n`, encoding);
  expect(readDelimited({ bytes, codePage: codePageIn(country) }).rows[1]?.cells).toEqual([name, "M"]);
});

describe("a file that is not Unicode", () => {
  it.each([
    ["windows-1250", "Paweł Woźniak"],
    ["windows-1251", "Иван Петров"],
    ["cp932", "山田太郎"],
  ] as const)(
    "in %s names the cause, and is right once that is chosen",
    async (code_page, recipient_name) => {
      const file = iconv.encode(csvOf([PLAIN_LINE, { ...PLAIN_LINE, recipient_name }]), code_page);
      expect(await preview(file)).toMatchObject({
        code_page: "windows-1252",
        notes: [
          expect.stringMatching(/not saved as UTF-8.* Western: “.+” on line 3.*choose another alphabet/),
        ],
      });
      expect((await requestsIn(file, { code_page }))[1]).toEqual({
        ...REQUEST,
        description: "Keys",
        recipient_name,
      });
    },
  );

  it("keeps the choice open whichever wrong alphabet is tried", async () => {
    const file = iconv.encode(csvOf([{ ...PLAIN_LINE, recipient_name: "Łukasz Książę" }]), "windows-1250");
    for (const code_page of CODE_PAGE_NAMES)
      expect((await preview(file, { code_page })).code_page).toBe(code_page);
  });

  it("raises no doubt when its names, addresses and descriptions are in plain letters", async () => {
    const file = iconv.encode(csvOf([{ ...PLAIN_LINE, budget: "£25" }]), "windows-1252");
    for (const sure of [file, CSV]) expect(await preview(sure)).toMatchObject({ code_page: null, notes: [] });
  });
});

it.each(["utf-8", "windows-1252"])("reads %s whose only accent is on the last line", (encoding) => {
  const bytes = iconv.encode(`${`${"x".repeat(200)},M\n`.repeat(2000)}Zoë,M`, encoding);
  expect(readDelimited({ bytes, codePage: "windows-1252" }).rows.at(-1)?.cells).toEqual(["Zoë", "M"]);
});
