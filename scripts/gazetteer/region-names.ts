/** Languages in which a country's name is recognised. */
const LANGUAGES = "en de fr es it pt nl pl cs sv da nb fi tr ru uk el ar he fa hi zh ja ko id vi th ro hu";
const countryNamers = LANGUAGES.split(" ").map(
  (language) => new Intl.DisplayNames(language, { type: "region" }),
);

/** Names in everyday use that GeoNames lacks, by its code for the region. */
const EVERYDAY_NAMES: Record<string, string> = {
  GB: "UK, Great Britain, Britain",
  US: "America, United States of America",
  NL: "Holland, The Netherlands",
  AE: "UAE",
  CZ: "Czech Republic",
  TR: "Turkey",
  "GB.ENG.GLA": "London, Middlesex",
  "US.DC": "Washington DC",
  "DE.01": "BW",
  "DE.02": "Bayern",
  "DE.05": "Hessen",
  "DE.06": "Niedersachsen",
  "DE.07": "Nordrhein-Westfalen, NRW, Westfalen",
  "DE.08": "Rhineland-Palatinate",
  "DE.13": "Sachsen",
  "DE.14": "Sachsen-Anhalt",
  "DE.15": "Thüringen",
  "CA.01": "AB",
  "CA.02": "BC",
  "CA.03": "MB",
  "CA.04": "NB",
  "CA.05": "NL, Newfoundland",
  "CA.07": "NS",
  "CA.08": "ON",
  "CA.09": "PE, PEI",
  "CA.10": "QC",
  "CA.11": "SK",
  "CA.12": "YT",
  "CA.13": "NT",
  "CA.14": "NU",
  "AU.01": "ACT",
  "AU.02": "NSW",
  "AU.03": "NT",
  "AU.04": "QLD",
  "AU.05": "SA",
  "AU.06": "TAS",
  "AU.07": "VIC",
  "AU.08": "WA",
};

/** English counties that addresses use but that are governed, and so listed, as their boroughs. */
const COUNTY_BOROUGHS: Record<string, string> = {
  "West Yorkshire": "Leeds, Bradford, Wakefield, Kirklees, Calderdale",
  "South Yorkshire": "Sheffield, Barnsley, Doncaster, Rotherham",
  "East Yorkshire": "East Riding of Yorkshire, Kingston upon Hull",
  Yorkshire:
    "York, North Yorkshire, East Riding of Yorkshire, Kingston upon Hull, Leeds, Bradford, Wakefield, Kirklees, Calderdale, Sheffield, Barnsley, Doncaster, Rotherham",
  "Greater Manchester":
    "Manchester, Salford, Bolton, Bury, Oldham, Rochdale, Stockport, Tameside, Trafford, Wigan",
  Merseyside: "Liverpool, Knowsley, Sefton, St. Helens, Wirral",
  "West Midlands": "Birmingham, Coventry, Dudley, Sandwell, Solihull, Walsall, Wolverhampton",
  "Tyne and Wear": "Newcastle upon Tyne, Gateshead, Sunderland, North Tyneside, South Tyneside",
  Berkshire: "Reading, Slough, West Berkshire, Wokingham, Bracknell Forest, Windsor and Maidenhead",
  Bedfordshire: "Bedford, Central Bedfordshire, Luton",
  Cheshire: "Cheshire East, Cheshire West and Chester, Halton, Warrington",
  Northamptonshire: "North Northamptonshire, West Northamptonshire",
};

const TITLE =
  /^((City and |Royal |Metropolitan )?Borough|City|State|District|County|Province|Provincia|Província|Département|Departamento|Regierungsbezirk|Landkreis|Kreis|Gemeente|Powiat)( (of|de|di|du|da|do|des))? | (County|Parish|Province|Region|State|District|Oblast|Prefecture|Municipality|Kommune?|Shi|Sheng)$/g;

/** "City and Borough of Leeds" is "Leeds". */
export function plainName(name: string): string {
  return name === "District of Columbia" ? name : name.replace(TITLE, "");
}

export function countryNames(code: string): string[] {
  return countryNamers.flatMap((namer) => namer.of(code) ?? []);
}

/** What people write for the region with this GeoNames code. */
export function regionNames(code: string, name: string): string[] {
  const plain = plainName(name);
  const counties = Object.entries(code.startsWith("GB.ENG.") ? COUNTY_BOROUGHS : {})
    .filter(([, boroughs]) => boroughs.split(", ").includes(plain))
    .map(([county]) => county);
  const stateCode = /^(?:US|CH)\.([A-Z]{2})$/.exec(code)?.slice(1) ?? [];
  const irishCounty = /^IE\..+\./.test(code) ? [`Co ${plain}`, `County ${plain}`] : [];
  return [
    name,
    plain,
    ...counties,
    ...stateCode,
    ...irishCounty,
    ...(EVERYDAY_NAMES[code]?.split(", ") ?? []),
  ];
}
