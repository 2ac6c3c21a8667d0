import QRCode from "qrcode";
import type { Handover, Status } from "@shared/rules/lifecycle";
import { html, Html, page } from "./html";

/** All that the person at the door may know. */
export interface Pass {
  handover: Handover;
  reference: string;
  status: Status;
  sender: string;
  courier: string;
  /** When the pickup window opens, or the delivery deadline. */
  due: string;
  time_zone: string;
  /** Null once the code is used or the job has ended. */
  secret: { code: string; qr: string } | null;
}

const STYLE = `
  main { max-width: 400px; margin: 0 auto; padding: 16px; text-align: center; display: grid; gap: 12px; }
  main > *, section > * { text-wrap: balance; }
  h1 { font-size: 1.5rem; line-height: 1.33; }
  h2 { font-size: 0.95rem; }
  section { background: var(--card); border-radius: 32px; padding: 20px; display: grid; gap: 12px; justify-items: center; }
  .code { font: 700 48px/1.1 ui-monospace, Menlo, monospace; letter-spacing: 0.35em; padding-left: 0.35em; white-space: nowrap; }
  .qr { width: min(240px, 100%); }
  .qr svg { display: block; border-radius: 16px; }
  .job { border-radius: 20px; padding: 16px; display: flex; flex-wrap: wrap; justify-content: space-between; align-items: center; text-align: start; }
  .job div { flex: 1 1 8rem; }
  .reference { font-family: ui-monospace, Menlo, monospace; }
  .pill { background: var(--pill); color: var(--on-pill); border-radius: 99px; padding: 3px 12px; font-size: 0.75rem; font-weight: 600; }
  .delivered { background: var(--good); color: var(--on-good); }
  .failed, .cancelled { background: var(--bad); color: var(--on-bad); }
  @media print { section { border: 1px solid var(--border); break-inside: avoid; } }`;

const WORDS = {
  pickup: {
    title: "A courier is coming to collect",
    due: "Ready from",
    advice: "Show this only as you hand the parcel over.",
  },
  delivery: {
    title: "A parcel is on its way",
    due: "Due by",
    advice: "Show this only once the parcel is in your hands.",
  },
};

const STATUS_WORDS: Partial<Record<Status, string>> = {
  awarded: "Awaiting pickup",
  picked_up: "Picked up",
  in_transit: "In transit",
  delivered: "Delivered",
  failed: "Not delivered",
  cancelled: "Cancelled",
};

const SPENT_TITLES: Partial<Record<Status, string>> = {
  delivered: "The parcel was delivered",
  failed: "The parcel could not be delivered",
  cancelled: "This delivery was cancelled",
};

function passPage(title: string, content: Html): string {
  return page(
    "Courier pass",
    STYLE,
    html`<main>
      <p class="brand">Courier</p>
      <h1>${title}</h1>
      ${content}
    </main>`,
  );
}

async function codeCard(handover: Handover, { code, qr }: { code: string; qr: string }): Promise<Html> {
  const picture = new Html(await QRCode.toString(qr, { type: "svg", margin: 3 }));
  return html`<section>
    <h2>Your ${handover} code</h2>
    <p class="code">${code}</p>
    <div class="qr" role="img" aria-label="The same code, for the courier to scan">${picture}</div>
    <p class="muted">${WORDS[handover].advice}</p>
  </section>`;
}

export async function renderPass(pass: Pass): Promise<string> {
  const words = WORDS[pass.handover];
  const due = new Date(pass.due).toLocaleString("en-GB", {
    weekday: "short",
    day: "numeric",
    month: "short",
    hour: "2-digit",
    minute: "2-digit",
    timeZoneName: "short",
    timeZone: pass.time_zone,
  });
  const title = pass.secret ? words.title : (SPENT_TITLES[pass.status] ?? "The parcel was collected");
  return passPage(
    title,
    html`<p class="muted">From <bdi>${pass.sender}</bdi>${pass.secret && html`<br />${words.due} ${due}`}</p>
      ${pass.secret ? await codeCard(pass.handover, pass.secret) : html`<section><p>This code is no longer needed.</p></section>`}
      <section class="job">
        <div>
          <p>
            <strong><bdi>${pass.courier}</bdi></strong>
          </p>
          <p class="muted reference">${pass.reference}</p>
        </div>
        <span class="pill ${pass.status}">${STATUS_WORDS[pass.status]}</span>
      </section>`,
  );
}

export function renderMissingPass(): string {
  return passPage(
    "This pass does not work",
    html`<section>
      <p>Its code may have been replaced, or the link cut short. Ask the sender for a new one.</p>
    </section>`,
  );
}
