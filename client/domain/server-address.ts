import type { Reading } from "@shared/rules/problems";

/** Reads a server's address as typed or pasted, down to its origin. Plain HTTP is for development builds only. */
export function readServerAddress(typed: string, { allowHttp }: { allowHttp: boolean }): Reading<string> {
  const [, scheme = "https", host] =
    /^(?:(\w+):\/\/)?([^\s/?#@:]+(?::\d{1,5})?)(?:[/?#]\S*)?$/.exec(typed.trim().toLowerCase()) ?? [];
  if (!host || !/^https?$/.test(scheme))
    return { problem: "Enter an address like https://courier.example.com." };
  if (scheme === "http" && !allowHttp)
    return { problem: "The address must start with https://, or your password could be read on the way." };
  return { value: `${scheme}://${host}` };
}
