import { LIMITS } from "@shared/rules/limits";

export const JPEG_QUALITY = 0.8;

interface Dimensions {
  width: number;
  height: number;
}

/** The size that the server would bring a photo down to, so that no more than that is sent. */
export function shrunkSize({ width, height }: Dimensions): Dimensions {
  const scale = Math.min(1, LIMITS.photoEdge / Math.max(width, height));
  const scaled = (edge: number): number => Math.max(1, Math.round(edge * scale));
  return { width: scaled(width), height: scaled(height) };
}
