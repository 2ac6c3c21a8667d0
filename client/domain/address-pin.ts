import type { Place } from "@shared/contract/geo";
import type { KnownPlace } from "@shared/contract/posting";
import type { Point } from "@shared/rules/distance";
import { foldText } from "@shared/rules/text";

/** A pin, with the address that it was set for. */
export interface AddressPin extends Point {
  address: string;
  /** On a town's centre, as the geocoder left it; near the place; or on its door. */
  kind: "centre" | "guess" | "door";
  /** For a centre: "Bradford, England". */
  town?: string;
  /** The address names a town and nothing within it. */
  townOnly?: boolean;
}

export function wordsOf(text: string): string[] {
  return foldText(text)
    .split(/[\s,.;()]+/)
    .filter(Boolean);
}

/**
 * The pin, if it still stands for this text. One that a person placed outlives additions such as
 * "Flat 2", but not a change of any word: a new address must never inherit the old one's door.
 */
export function pinFor(address: string, pin: AddressPin | null): AddressPin | null {
  if (!pin || pin.address === address.trim()) return pin;
  const words = wordsOf(address);
  const holds = pin.kind !== "centre" && wordsOf(pin.address).every((word) => words.includes(word));
  return holds ? { ...pin, address: address.trim(), townOnly: false } : null;
}

export function foundPin({ address, lat, lng, precision, area, region, town_only }: Place): AddressPin {
  if (precision === "exact") return { address, lat, lng, kind: "door" };
  const town = region && region !== area ? `${area}, ${region}` : area;
  return { address, lat, lng, kind: "centre", town, townOnly: town_only };
}

export function knownPin({ address, lat, lng, precision }: KnownPlace): AddressPin {
  return { address, lat, lng, kind: precision === "exact" ? "door" : "guess" };
}

/** "Leeds, England, United Kingdom": enough to tell towns of one name apart. */
export function placeName({ area, region }: Place): string {
  return [...new Set([area, region])].filter(Boolean).join(", ");
}
