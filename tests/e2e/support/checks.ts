import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

/** Waits out a fade or a slide, during which colours and positions are not the real ones. */
async function settled(page: Page) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    const ending = document
      .getAnimations()
      .filter(({ effect }) => effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(ending.map(({ finished }) => finished));
  });
}

/** Fails on anything that axe calls serious or critical. */
export async function expectAccessible(page: Page) {
  await settled(page);
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)}\n${failureSummary}`),
    );
  expect(serious).toEqual([]);
}

const VIEWS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 1280, height: 844 },
].flatMap((size) => (["light", "dark"] as const).map((colorScheme) => ({ ...size, colorScheme })));

/** With SCREENSHOTS set to a folder, saves the screen there at each size and theme, and has axe check both themes. */
export async function screenshot(page: Page, name: string) {
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  const before = page.viewportSize()!;
  for (const { width, height, colorScheme } of VIEWS) {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    // Lists measure their rows again over the next frames, and nothing tells when they are done.
    await page.waitForTimeout(400);
    await page.screenshot({ path: `${folder}/${name}-${width}-${colorScheme}.png` });
    if (width === before.width) await expectAccessible(page);
  }
  await page.setViewportSize(before);
  await page.emulateMedia({ colorScheme: "light" });
}
