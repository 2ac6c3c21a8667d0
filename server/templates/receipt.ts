import type { Party } from "@shared/contract/account";
import type { StatusEvent } from "@shared/contract/jobs";
import type { RequestDetail } from "@shared/contract/views";
import { minutesLate, wasRecordedOffline, type EventKind } from "@shared/rules/lifecycle";
import { currencyDecimals } from "@shared/rules/money";
import { html, page, type Html } from "./html";

type Named = Pick<Party, "business_name" | "display_name">;

export interface Receipt extends Pick<
  RequestDetail,
  | "reference"
  | "description"
  | "size"
  | "pickup_address"
  | "dropoff_address"
  | "recipient_name"
  | "currency"
  | "deliver_by"
> {
  vendor: Named;
  operator: Named;
  agreed_amount: number;
  ended_at: string;
  /** A JPEG. */
  proof: Buffer;
  log: StatusEvent[];
  time_zone: string;
}

// On paper the page is held within both A4 and Letter: the photo gives way to long text.
const STYLE = `
  @page { margin: 0; }
  main { max-width: 760px; margin: auto; padding: 24px 16px; font-size: 14px; line-height: 1.4;
    display: flex; flex-direction: column; gap: 14px; }
  header, .total { display: flex; flex-wrap: wrap; justify-content: space-between; align-items: baseline; gap: 4px 16px; }
  h1 { font-size: 24px; }
  h2 { font-size: 12px; font-weight: 600; color: var(--muted); }
  header .brand { flex-basis: 100%; }
  .mono { font-family: ui-monospace, Menlo, monospace; }
  .reference, .price { font-size: 24px; font-weight: 700; }
  .total { background: var(--card); border: 1px solid var(--border); border-radius: 16px; padding: 10px 16px; }
  .pair { display: grid; grid-template-columns: 1fr 1fr; gap: 12px 24px; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 4px 0; border-top: 1px solid var(--border); text-align: start; vertical-align: top; }
  th { width: 52%; font-weight: 400; color: var(--muted); }
  .caption { margin-bottom: -6px; }
  img { width: 100%; height: 320px; object-fit: scale-down; object-position: left top; }
  footer { border-top: 1px solid var(--border); padding-top: 8px; font-size: 12px; }
  @media print {
    main { max-width: none; max-height: 275mm; padding: 12mm 16mm; font-size: 10pt; line-height: 1.3; gap: 10px; }
    img { height: 80mm; min-height: 0; }
  }`;

const STEPS: Partial<Record<EventKind, string>> = {
  created: "Posted",
  awarded: "Awarded",
  picked_up: "Picked up, code confirmed",
  delivered: "Delivered, code confirmed",
};

/** Isolated, so that right-to-left text neither reorders nor is reordered by what stands beside it. */
const own = (text: string): Html => html`<bdi>${text}</bdi>`;

function block(title: string, lead: string, ...rest: string[]): Html {
  return html`<section>
    <h2>${title}</h2>
    <p><strong>${own(lead)}</strong></p>
    ${rest.filter((line) => line !== lead).map((line) => html`<p>${own(line)}</p>`)}
  </section>`;
}

function timetable({ log, deliver_by, time_zone }: Receipt): Html {
  const format = new Intl.DateTimeFormat("en-GB", {
    dateStyle: "medium",
    timeStyle: "short",
    timeZone: time_zone,
  });
  const when = (time: string): string => format.format(Date.parse(time));
  const row = (title: string, time: string, remark?: Html | false): Html =>
    html`<tr>
      <th scope="row">${title}</th>
      <td>${when(time)}${remark}</td>
    </tr>`;
  const steps = log.map((event) => {
    const title = STEPS[event.kind];
    const offline =
      wasRecordedOffline(event) && html`<p class="muted">Recorded offline, received ${when(event.at)}</p>`;
    return title && row(title, event.occurred_at, offline);
  });
  return html`<section>
    <h2>Times in ${time_zone.replaceAll("_", " ")}</h2>
    <table>
      ${steps}${row("Deadline", deliver_by)}
    </table>
  </section>`;
}

export function renderReceipt(receipt: Receipt): string {
  const { reference, vendor, operator, currency, log } = receipt;
  const late = minutesLate(receipt);
  const digits = currencyDecimals(currency);
  const price = receipt.agreed_amount.toLocaleString("en", {
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  });
  return page(
    `Receipt ${reference}`,
    STYLE,
    html`<main>
      <header>
        <p class="brand">Courier</p>
        <h1>Proof of delivery</h1>
        <p class="reference mono">${reference}</p>
      </header>
      <div class="total">
        <strong>Delivered ${late === 0 ? "on time" : `${late.toLocaleString("en")} min late`}</strong>
        <p><span class="muted">Agreed price</span> <span class="price">${currency} ${price}</span></p>
      </div>
      <div class="pair">
        ${block("Vendor", vendor.business_name, vendor.display_name)}
        ${block("Operator", operator.business_name, operator.display_name)}
        ${block("Collected from", receipt.pickup_address)}
        ${block("Delivered to", receipt.dropoff_address, receipt.recipient_name)}
      </div>
      ${block(`Parcel, size ${receipt.size}`, receipt.description)} ${timetable(receipt)}
      <h2 class="caption">Proof photo</h2>
      <img alt="The parcel as delivered" src="data:image/jpeg;base64,${receipt.proof.toString("base64")}" />

      <footer>
        <p class="muted">
          Hash of the status log at entry ${log.length}, its last. It seals this delivery's record and photo.
        </p>
        <p class="mono">${log.at(-1)?.hash}</p>
        <p class="muted">Payment is settled between the two parties. This is not an invoice.</p>
      </footer>
    </main>`,
  );
}
