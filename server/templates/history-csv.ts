import { pipeline, type Readable } from "node:stream";
import { stringify } from "csv-stringify";
import { minutesLate, type Role } from "@shared/rules/lifecycle";
import { currencyDecimals } from "@shared/rules/money";
import type { DecimalMark } from "@shared/rules/numbers";
import { wallTime } from "@shared/rules/wall-time";
import type { ExportRow } from "../storage/history";

interface Reader {
  role: Role;
  time_zone: string;
}

type Columns = Record<string, (row: ExportRow) => string | number | null>;

const HEADINGS = {
  vendor: { party: "Operator", total: "Spend" },
  operator: { party: "Vendor", total: "Earnings" },
};

function columnsFor({ role, time_zone }: Reader, decimalMark: DecimalMark): Columns {
  // The one way of writing a date that spreadsheets read alike in every locale.
  const when = (time: string | null): string | null =>
    time && `${wallTime(Date.parse(time), time_zone).replace("T", " ")}${time.slice(16, 19)}`;
  const price = ({ agreed_amount, currency }: ExportRow): string | null =>
    agreed_amount?.toFixed(currencyDecimals(currency)).replace(".", decimalMark) ?? null;
  const late = ({ deliver_by, at }: ExportRow): number => minutesLate({ deliver_by, ended_at: at });
  const ifDelivered =
    (cell: Columns[string]): Columns[string] =>
    (row) =>
      row.status === "delivered" ? cell(row) : null;

  return {
    Reference: (row) => row.reference,
    Ended: (row) => when(row.ended_at),
    Outcome: (row) => row.status,
    [HEADINGS[role].party]: (row) => row.party_name,
    [HEADINGS[role].total]: ifDelivered(price),
    Currency: (row) => row.currency,
    "Agreed price": price,
    Description: (row) => row.description,
    Size: (row) => row.size,
    Pickup: (row) => row.pickup_address,
    "Drop-off": (row) => row.dropoff_address,
    Recipient: (row) => row.recipient_name,
    Posted: (row) => when(row.created_at),
    "Picked up": (row) => when(row.picked_up_at),
    Deadline: (row) => when(row.deliver_by),
    "On time": ifDelivered((row) => (late(row) === 0 ? "yes" : "no")),
    "Minutes late": ifDelivered(late),
    Reason: (row) => row.failure_reason ?? row.cancel_reason,
    "Time zone": () => time_zone,
  };
}

export function historyCsv(
  rows: AsyncIterable<ExportRow>,
  reader: Reader,
  decimalMark: DecimalMark,
): Readable {
  const columns = columnsFor(reader, decimalMark);
  const cells = Object.values(columns);
  async function* records(): AsyncGenerator<unknown[]> {
    yield Object.keys(columns);
    for await (const row of rows) yield cells.map((cell) => cell(row));
  }
  const csv = stringify({
    // Without the mark, Excel reads UTF-8 as the machine's old code page.
    bom: true,
    delimiter: decimalMark === "," ? ";" : ",",
    record_delimiter: "windows",
    escape_formulas: true,
    // An importer may split at any of these, and what follows must not become a cell of its own.
    quoted_match: /[,;\t\r\n]/,
  });
  // A failure destroys the stream that is returned, which is where its reader hears of it.
  return pipeline(records(), csv, () => {});
}
