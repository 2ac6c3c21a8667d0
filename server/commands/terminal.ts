import type { Progress } from "../progress";

const EVERY_MS = 1000;

export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${count.toLocaleString("en")} ${count === 1 ? one : many}`;

/** A line when a step starts, then at most one a second. */
export function showProgress(): Progress {
  let last = { step: "", at: 0 };
  return (step, done, total) => {
    if (step === last.step && Date.now() - last.at < EVERY_MS) return;
    last = { step, at: Date.now() };
    console.error(`${step}: ${done.toLocaleString("en")} of ${total.toLocaleString("en")}`);
  };
}
