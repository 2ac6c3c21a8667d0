import type { Page } from "@playwright/test";
import { expect, expectAccessible, test } from "./support";
import { button } from "./support/onboarding";

/** The text on screen that is cut short or runs off the page. */
const cutText = (page: Page) =>
  page
    .locator("div[dir]")
    .filter({ visible: true })
    .evaluateAll((nodes) =>
      nodes
        .filter(
          (node) =>
            node.scrollWidth > node.clientWidth + 1 ||
            node.scrollHeight > node.clientHeight + 4 ||
            node.getBoundingClientRect().right > innerWidth,
        )
        .map((node) => node.textContent),
    );

test("text follows the browser's font size, and at 200% none is cut", async ({ server, open }) => {
  const { operator } = await server.job("awarded", { request: { description: "Two boxes of used books" } });
  const page = await open(operator, "/operator/jobs", {
    viewport: { width: 360, height: 740 },
    async before(blank) {
      const browser = await blank.context().newCDPSession(blank);
      await browser.send("Page.setFontSizes", { fontSizes: { standard: 32 } });
    },
  });
  const title = page.getByText("Two boxes of used books");
  await expect(title).toHaveCSS("font-size", "32px");
  expect(await cutText(page)).toEqual([]);
  await title.click();
  await expect(page.getByText("Awarded at £18.50")).toBeVisible();
  expect(await cutText(page)).toEqual([]);
});

test("a dialog holds the focus while it fades in, and gives it back", async ({ server, open }) => {
  const { vendor, request } = await server.job("awarded");
  const page = await open(vendor, `/vendor/requests/${request.id}`, { colorScheme: "dark" });
  const slow = await page.addStyleTag({ content: "* { animation-duration: 1000s !important }" });
  const opener = button(page, "Cancel request");
  await opener.press("Enter");
  const dialog = page.getByRole("dialog", { name: "Cancel this request?" });
  await expect(dialog).toBeAttached();
  for (const key of ["Tab", "Tab", "Tab", "Shift+Tab", "Shift+Tab"]) {
    await page.keyboard.press(key);
    await expect(dialog.locator(":focus")).toHaveCount(1);
  }
  await page.keyboard.press("Escape");
  await expect(opener).toBeFocused();

  await slow.evaluate((style: HTMLElement) => style.remove());
  await opener.press("Enter");
  await expectAccessible(page);
});
