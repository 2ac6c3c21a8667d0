interface Named {
  area: string;
  /** From the narrowest region out to the country: "Leeds, England, United Kingdom". */
  region: string;
  country: string;
}

/**
 * A town with just enough to tell it from its namesakes: its narrowest region, and its country unless
 * that is `home`. "Otley, Leeds" at home, and "Leeds, Maine, United States" abroad.
 */
export function placeName({ area, region, country }: Named, home?: string): string {
  const regions = region.split(", ");
  const countryName = regions.pop();
  const narrowest = regions.find((name) => name !== area);
  return [...new Set([area, narrowest, country !== home && countryName])].filter(Boolean).join(", ");
}
