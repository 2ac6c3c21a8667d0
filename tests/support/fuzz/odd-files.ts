import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import sharp from "sharp";
import { DATE_ORDERS } from "@shared/rules/import";
import type { Dice } from "../../../server/demo/dice";
import { csvOf, gridOf, LINE, workbookOf, type Line } from "../spreadsheets";
import { photoBytes } from "../world";
import { damaged, oddValue, toText } from "./odd-values";

const ENCODINGS = ["utf8", "utf8", "utf16le", "latin1"] as const;

export type OddFiles = Awaited<ReturnType<typeof oddFiles>>;

export async function oddFiles() {
  const jpeg = await photoBytes();
  const images = await Promise.all([
    jpeg,
    sharp(jpeg).withMetadata({ orientation: 6 }).jpeg({ progressive: true }).toBuffer(),
    sharp(jpeg).toColourspace("cmyk").jpeg().toBuffer(),
    sharp(jpeg).toColourspace("grey16").ensureAlpha().png().toBuffer(),
    sharp(jpeg).png({ palette: true }).toBuffer(),
    sharp(jpeg).webp().toBuffer(),
    sharp(jpeg).gif().toBuffer(),
    photoBytes(20_000, 1),
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="1e9" height="1e9"/>'),
  ]);
  const workbook = await workbookOf({ Orders: gridOf([LINE, { ...LINE, pickup_from: new Date(2e12) }]) });
  const parts = unzipSync(workbook);

  function oddCells(dice: Dice): Line {
    const line: Line = { ...LINE };
    for (let count = dice.between(0, 3); count > 0; count--) {
      const [name, sound] = dice.pick(Object.entries(LINE));
      line[name] = toText(oddValue(dice, name, sound));
    }
    return line;
  }

  /** A sound archive around one attribute or text that is not. */
  function oddWorkbook(dice: Dice) {
    const name = dice.chance(0.6) ? "xl/worksheets/sheet1.xml" : dice.pick(Object.keys(parts));
    const pieces = strFromU8(parts[name]!).split(/((?<==")[^"]*|(?<=>)[^<]+)/);
    const at = 2 * Math.floor(dice.between(0, (pieces.length - 1) / 2)) + 1;
    pieces[at] = toText(oddValue(dice, "", Number(pieces[at]) || pieces[at]));
    return zipSync({ ...parts, [name]: strToU8(pieces.join("")) }, { level: 0 });
  }

  function image(dice: Dice): Uint8Array {
    const sound = dice.pick([...images, workbook]);
    return dice.chance(0.1) ? sound : damaged(dice, sound);
  }

  function spreadsheet(dice: Dice): Uint8Array {
    if (dice.chance(0.3)) return oddWorkbook(dice);
    if (dice.chance(0.2)) return damaged(dice, dice.pick([workbook, workbook, jpeg]));
    const lines = [oddCells(dice), oddCells(dice), oddCells(dice)];
    const text = Buffer.from(csvOf(lines, dice.pick([",", ";", "\t"])), dice.pick(ENCODINGS));
    return dice.chance(0.2) ? damaged(dice, text) : text;
  }

  /** The Vendor's choices about a file, with odd text in their cells. */
  const importOptions = (dice: Dice) => ({
    sheet: "Orders",
    columns: { [dice.pick([0, 6, 9_999_999])]: dice.pick([null, ...Object.keys(LINE)]) },
    date_order: dice.pick(DATE_ORDERS),
    defaults: { size: "M", pickup_from: toText(oddValue(dice, "pickup_from", LINE.pickup_from)) },
    fixes: {
      [dice.pick([0, 2, 9_999_999])]: Object.fromEntries(
        Object.entries(oddCells(dice)).map(([name, cell]) => [name, String(cell)]),
      ),
    },
  });

  return { image, spreadsheet, importOptions };
}
