import { CsvError, parse, type Options } from "csv-parse/sync";
import iconv from "iconv-lite";
import { chardet } from "jschardet";
import { MOST_ROWS, sheetRow, UnreadableFile, type Sheet, type SheetRow, type Upload } from "./sheet";

/** Where two fit equally, the one less likely to be part of the text wins. */
const SEPARATORS = ["\t", ";", "|", ","];
const UNICODE = ["utf-8", "utf-8-sig", "utf-16", "utf-16-le", "utf-16-be"];
const SAMPLE_ROWS = 40;
/** Rows of bare separators count too: a spreadsheet writes one for every row that was ever formatted. */
const MOST_RECORDS = 70_000;

function settings(delimiter: string): Options {
  return {
    delimiter,
    record_delimiter: ["\r\n", "\n", "\r"],
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    // Lets a quoted cell follow ", ". With tabs it would swallow the empty cells.
    ltrim: delimiter !== "\t",
  };
}

/** How many of the first rows this separator splits into the same number of cells. */
function agreement(text: string, delimiter: string): number {
  const sample = parse(text, { ...settings(delimiter), to: SAMPLE_ROWS, skip_records_with_error: true });
  const widths = sample.map((cells) => cells.length).filter((width) => width > 1);
  return Math.max(0, ...widths.map((width) => widths.filter((other) => other === width).length));
}

/** CSV, TSV, or rows pasted from a spreadsheet. */
export function readDelimited({ bytes, codePage }: Upload): Sheet {
  const { encoding } = chardet.detect(bytes, {
    // A list of addresses has too few accents to choose a code page by: offered two, it turns Muñoz into Muńoz.
    includeEncodings: [...UNICODE, codePage],
    noMatchEncoding: codePage,
    maxBytes: bytes.length + 1,
  });
  const text = iconv.decode(bytes, encoding?.replace(/-sig$/i, "") ?? codePage);
  const scores = SEPARATORS.map((separator) => agreement(text, separator));
  const delimiter = SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ",";

  const rows: SheetRow[] = [];
  let line = 0;
  try {
    parse(text, {
      ...settings(delimiter),
      on_record: (cells, { records, empty_lines }) => {
        line = records + empty_lines;
        const row = sheetRow(line, cells);
        if (row) rows.push(row);
        if (rows.length > MOST_ROWS || records > MOST_RECORDS) throw new RangeError("Too many rows");
        return null;
      },
    });
  } catch (error) {
    if (error instanceof RangeError) return { name: "", rows, isCut: true };
    if (!(error instanceof CsvError)) throw error;
    throw new UnreadableFile(
      "invalid",
      `A quotation mark on line ${line + 1} is never closed. Remove it, or save the file again from a spreadsheet.`,
    );
  }
  return {
    name: "",
    rows,
    isCut: false,
    codePage: /^utf/i.test(encoding ?? codePage) ? undefined : codePage,
  };
}
