export async function offerCsv(name: string, content: ArrayBuffer): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([content], { type: "text/csv" }));
  link.download = `${name}.csv`;
  link.click();
  URL.revokeObjectURL(link.href);
}

export async function offerPdf(name: string, html: string): Promise<void> {
  const frame = document.createElement("iframe");
  frame.title = name;
  frame.ariaHidden = "true";
  frame.tabIndex = -1;
  // A frame that is not laid out prints blank.
  frame.style.cssText = "position:fixed;width:0;height:0;border:0";
  frame.srcdoc = html;
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });

  frame.contentWindow?.addEventListener("afterprint", () => setTimeout(() => frame.remove()));
  // The dialog names the file after the top page.
  const { title } = document;
  document.title = name;
  frame.contentWindow?.print();
  document.title = title;
}
