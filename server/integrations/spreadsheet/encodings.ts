/** The encoding in which Excel saves "CSV" in each country, where that is not Windows-1252. */
const CODE_PAGES = {
  "windows-1250": "AL BA CZ HR HU MD ME PL RO RS SI SK",
  "windows-1251": "BG BY KG KZ MK MN RU TJ UA",
  "windows-1253": "CY GR",
  "windows-1254": "AZ TR",
  "windows-1255": "IL",
  "windows-1256": "AE BH DZ EG IQ IR JO KW LB LY OM QA SA SY YE",
  "windows-1257": "EE LT LV",
  "windows-1258": "VN",
  cp874: "TH",
  cp932: "JP",
  cp949: "KR",
  gb18030: "CN",
  big5: "HK MO TW",
};

/**
 * What a text file from this country can be in. Left to choose among all encodings, a detector has too
 * few accents to go on in a list of addresses, and turns Muñoz into Muńoz.
 */
export function encodingsIn(country: string): string[] {
  const [codePage = "windows-1252"] =
    Object.entries(CODE_PAGES).find(([, codes]) => codes.includes(country)) ?? [];
  return ["utf-8", "utf-8-sig", "utf-16", "utf-16-le", "utf-16-be", codePage];
}
