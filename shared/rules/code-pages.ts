/** The encodings in which Excel saves "CSV", each with the countries where it does. Elsewhere it is the first. */
export const CODE_PAGES = {
  "windows-1252": { label: "Western", countries: "" },
  "windows-1250": { label: "Central European", countries: "AL BA CZ HR HU MD ME PL RO RS SI SK" },
  "windows-1251": { label: "Cyrillic", countries: "BG BY KG KZ MK MN RU TJ UA" },
  "windows-1253": { label: "Greek", countries: "CY GR" },
  "windows-1254": { label: "Turkish", countries: "AZ TR" },
  "windows-1255": { label: "Hebrew", countries: "IL" },
  "windows-1256": { label: "Arabic", countries: "AE BH DZ EG IQ IR JO KW LB LY OM QA SA SY YE" },
  "windows-1257": { label: "Baltic", countries: "EE LT LV" },
  "windows-1258": { label: "Vietnamese", countries: "VN" },
  cp874: { label: "Thai", countries: "TH" },
  cp932: { label: "Japanese", countries: "JP" },
  cp949: { label: "Korean", countries: "KR" },
  gb18030: { label: "Simplified Chinese", countries: "CN" },
  big5: { label: "Traditional Chinese", countries: "HK MO TW" },
};
export type CodePage = keyof typeof CODE_PAGES;
export const CODE_PAGE_NAMES = Object.keys(CODE_PAGES) as CodePage[];

export function codePageIn(country: string): CodePage {
  return CODE_PAGE_NAMES.find((name) => CODE_PAGES[name].countries.includes(country)) ?? "windows-1252";
}
