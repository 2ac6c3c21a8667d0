import type { Point } from "./distance";

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
/** Degrees, then optional minutes and seconds: 53.7966, 53°47.8′ or 53°47′47.8″. */
const ANGLE = String.raw`([+-]?)(${NUMBER})(?:°(?: ?(${NUMBER})'?(?: ?(${NUMBER})(?:"|'')?)?)?)?`;
const BETWEEN = String.raw`(?: ?[,;/] ?| )`;
const PLAIN = String.raw`([+-]?)(${NUMBER})°?()()`;

/** Each has a hemisphere, sign, degrees, minutes and seconds for one axis, and then for the other. */
const PAIRS = [
  new RegExp(`^([NSEW]) ?${ANGLE}${BETWEEN}?([NSEW]) ?${ANGLE}$`),
  new RegExp(`^(?=[^NSEW]*([NSEW]))${ANGLE} ?[NSEW]${BETWEEN}?(?=[^NSEW]*([NSEW]))${ANGLE} ?[NSEW]$`),
  new RegExp(`^(?=.*[.,]\\d.*[.,]\\d)()${PLAIN}${BETWEEN}()${PLAIN}$`),
];

function tidy(typed: string): string {
  return typed
    .toUpperCase()
    .replace(/\b(LAT(ITUDE)?|LNG|LON(G(ITUDE)?)?)\b ?[:=]?|[()[\]]/g, " ")
    .replace(/[−–]/g, "-")
    .replace(/[º˚]/g, "°")
    .replace(/[′’]/g, "'")
    .replace(/[″”]/g, '"')
    .replace(/\s+/g, " ")
    .replace(/ °/g, "°")
    .trim();
}

function degreesOf([hemisphere, sign, ...parts]: (string | undefined)[]): number {
  const [degrees = 0, minutes = 0, seconds = 0] = parts.map((part) => Number(part?.replace(",", ".") || 0));
  if (minutes >= 60 || seconds >= 60) return NaN;
  const isNegative = sign === "-" || hemisphere === "S" || hemisphere === "W";
  return (isNegative ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

/** Two angles as people write them, latitude first unless their letters say otherwise. Unchecked for range. */
export function readCoordinates(typed: string): Point | null {
  const text = tidy(typed);
  const groups = PAIRS.map((pair) => pair.exec(text)).find(Boolean);
  if (!groups) return null;
  const axes = [groups.slice(1, 6), groups.slice(6)].map((axis) => ({
    value: degreesOf(axis),
    isEastWest: /[EW]/.test(axis[0] ?? ""),
  }));
  if (groups[1] && axes[0]?.isEastWest === axes[1]?.isEastWest) return null;
  const [lat, lng] = axes[0]?.isEastWest ? axes.reverse() : axes;
  return lat && lng ? { lat: lat.value, lng: lng.value } : null;
}
