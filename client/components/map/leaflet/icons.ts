import * as L from "leaflet";
import type { End } from "@shared/rules/distance";
import { sizes, type Theme } from "@/constants/theme";
import { LIVE_SIZE, PIN } from "../map-props";

/** Every marker is as large as a thumb needs, whatever it draws. */
const BOX = sizes.touch;

function icon(drawing: string, anchorY: number): L.DivIcon {
  return L.divIcon({
    className: "",
    html: `<svg width="${BOX}" height="${BOX}" aria-hidden="true">${drawing}</svg>`,
    iconSize: [BOX, BOX],
    iconAnchor: [BOX / 2, anchorY],
  });
}

export function pinIcon(end: End, { colors }: Theme): L.DivIcon {
  const { letter, color } = PIN[end];
  return icon(
    `<g transform="translate(${(BOX - PIN.width) / 2})">
      <path d="${PIN.path}" fill="${colors[color]}" stroke="${colors.page}" stroke-width="2"/>
      <text x="15" y="20" font-size="14" font-weight="700" text-anchor="middle" fill="${colors.onAccent}">${letter}</text>
    </g>`,
    PIN.height,
  );
}

export function liveIcon({ colors, tones }: Theme): L.DivIcon {
  const centre = `cx="${BOX / 2}" cy="${BOX / 2}" fill="${tones.info.text}"`;
  return icon(
    `<circle ${centre} r="${LIVE_SIZE - 3}" opacity="0.2"/>
    <circle ${centre} r="${LIVE_SIZE / 2 - 1.5}" stroke="${colors.page}" stroke-width="3"/>`,
    BOX / 2,
  );
}
