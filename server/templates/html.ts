/** Markup that is safe to send. Plain strings only ever become part of it escaped. */
export class Html {
  constructor(readonly markup: string) {}
}

type Part = Html | string | number | false | null | undefined | Part[];

function render(part: Part): string {
  if (part instanceof Html) return part.markup;
  if (Array.isArray(part)) return part.map(render).join("");
  return part || part === 0 ? String(part).replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`) : "";
}

export function html(literals: TemplateStringsArray, ...parts: Part[]): Html {
  return new Html(literals.reduce((markup, literal, at) => markup + render(parts[at - 1]) + literal));
}

const BASE_STYLE = `
  :root { --page: #fff; --card: #f3f4f6; --border: #e5e7eb; --text: #111827; --muted: #4b5563; --accent: #047857;
    --pill: #dbeafe; --on-pill: #1e3a8a; --good: #d1fae5; --on-good: #065f46; --bad: #fee2e2; --on-bad: #b91c1c; }
  @media screen and (prefers-color-scheme: dark) {
    :root { --page: #111827; --card: #1f2937; --border: #374151; --text: #f9fafb; --muted: #9ca3af; --accent: #34d399;
      --pill: #1e3a8a; --on-pill: #dbeafe; --good: #064e3b; --on-good: #6ee7b7; --bad: #7f1d1d; --on-bad: #fecaca; }
  }
  * { box-sizing: border-box; margin: 0; }
  body { background: var(--page); color: var(--text); overflow-wrap: anywhere;
    font: 1rem/1.5 system-ui, -apple-system, "Segoe UI", Roboto, sans-serif; }
  .brand { color: var(--accent); font-weight: 700; font-size: 1.125rem; }
  .muted { color: var(--muted); }`;

/** A whole page that needs no script and fetches nothing. */
export function page(title: string, style: string, body: Html): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <meta name="referrer" content="no-referrer" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        ${new Html(`<style>${BASE_STYLE}${style}</style>`)}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}
