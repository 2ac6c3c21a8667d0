import type { KnownPlace, Recipient } from "@shared/contract/posting";
import { wordsOf } from "./address-pin";

const SUGGESTIONS = 4;

export function isRecipient(place: KnownPlace): place is Recipient {
  return "name" in place;
}

/** The last used entries in which every typed word begins a word of the name or the address. */
export function matchingPlaces<Entry extends KnownPlace>(entries: readonly Entry[], typed: string): Entry[] {
  // Chinese and Japanese put no spaces between words, so there a word may begin anywhere.
  const sought = wordsOf(typed).map((word) => (/^[\u3040-\u9fff]/.test(word) ? word : ` ${word}`));
  const found: Entry[] = [];
  for (const entry of entries) {
    const text = ` ${wordsOf(`${isRecipient(entry) ? entry.name : ""} ${entry.address}`).join(" ")}`;
    if (sought.every((word) => text.includes(word))) found.push(entry);
    if (found.length === SUGGESTIONS) break;
  }
  return found;
}
