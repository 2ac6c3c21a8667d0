import { isSupportedCountry, parsePhoneNumberFromString } from "libphonenumber-js/min";
import type { Reading } from "./problems";

/** Reads any usual spelling as E.164. A national number is taken to be in `country` (ISO alpha-2). */
export function readPhone(typed: string, country: string): Reading<string> {
  const spelled = typed.trim();
  if (!spelled) return { problem: "Enter a phone number." };
  const home = isSupportedCountry(country) ? country : undefined;
  const asTyped = parsePhoneNumberFromString(spelled, home);
  // `isValid` alone would refuse ranges that are new or set aside for fiction.
  if (asTyped?.isPossible()) return { value: asTyped.number };
  // People write 00 for "abroad" even where the exit code is another, and spreadsheets drop the plus.
  const phone = parsePhoneNumberFromString(spelled.replace(/^(00)?(?=[1-9])/, "+"), home);
  return phone?.isValid()
    ? { value: phone.number }
    : { problem: "That is not a whole phone number. For another country, start with + and its code." };
}

/** "+44 1632 960001", which reads back the same in any country. Empty for no phone. */
export function formatPhone(phone: string | null | undefined): string {
  if (!phone) return "";
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
