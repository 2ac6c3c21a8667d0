/** The encoding in which Excel saves "CSV" in each country, where that is not Windows-1252. */
const LATIN = {
  "windows-1250": "AL BA CZ HR HU MD ME PL RO RS SI SK",
  "windows-1254": "AZ TR",
  "windows-1257": "EE LT LV",
  "windows-1258": "VN",
};
const OTHER_SCRIPTS = {
  "windows-1251": "BG BY KG KZ MK MN RU TJ UA",
  "windows-1253": "CY GR",
  "windows-1255": "IL",
  "windows-1256": "AE BH DZ EG IQ IR JO KW LB LY OM QA SA SY YE",
  cp874: "TH",
  cp932: "JP",
  cp949: "KR",
  gb18030: "CN",
  big5: "HK MO TW",
};
const UNICODE = ["utf-8", "utf-8-sig", "utf-16", "utf-16-le", "utf-16-be"];

const usedIn = (country: string, codePages: Record<string, string>): string | undefined =>
  Object.keys(codePages).find((name) => codePages[name]?.includes(country));

/**
 * What a text file from this country can be in. A list of addresses is enough to tell Latin letters from
 * another script, but not one Latin code page from the next: offered both, a detector turns Muñoz into Muńoz.
 */
export function encodingsIn(country: string): string[] {
  const ownScript = usedIn(country, OTHER_SCRIPTS);
  if (ownScript) return [...UNICODE, ownScript];
  return [...UNICODE, usedIn(country, LATIN) ?? "windows-1252", ...Object.keys(OTHER_SCRIPTS)];
}
