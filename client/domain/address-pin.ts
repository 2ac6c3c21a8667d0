import type { Place } from "@shared/contract/geo";
import type { KnownPlace } from "@shared/contract/posting";
import type { Point } from "@shared/rules/distance";
import { readPin, splitLink } from "@shared/rules/pin";
import { placeName } from "@shared/rules/place-name";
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

/** `home` is the Vendor's country. */
export function foundPin(place: Place, home: string): AddressPin {
  const { address, lat, lng } = place;
  if (place.precision === "exact") return { address, lat, lng, kind: "door" };
  return { address, lat, lng, kind: "centre", town: placeName(place, home), townOnly: place.town_only };
}

/** A map link in an address is its pin, and only the words around it are the address. Null if it has none. */
export function linkedPin(typed: string): AddressPin | null {
  const { link, words } = splitLink(typed);
  const point = link ? readPin(link)?.value : undefined;
  return point ? { ...point, address: words, kind: "door" } : null;
}

export function knownPin({ address, lat, lng, precision }: KnownPlace): AddressPin {
  return { address, lat, lng, kind: precision === "exact" ? "door" : "guess" };
}
