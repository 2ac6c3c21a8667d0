import { resolve } from "node:path";
import express from "express";
import { z } from "zod";
import { HostError } from "./host-error";
import type { DatabaseSource } from "./storage/open";

const LOG_LEVELS = ["debug", "info", "warn", "error", "silent"] as const;
const PORT = "must be a whole number from 0 to 65535";
const FACTOR = "must be a number above 0";

const isOrigin = (url: string): boolean =>
  URL.canParse(url) && new URL(url).href === `${new URL(url).origin}/`;

/** A number of proxies, or their addresses. Express alone knows which lists it can read. */
function readTrust(text: string, context: z.RefinementCtx): false | number | string {
  if (/^(0|false|off)$/i.test(text)) return false;
  if (/^\d+$/.test(text)) return Number(text);
  try {
    express().set("trust proxy", text);
  } catch {
    context.addIssue(
      "must be the number of proxies in front of the server, such as 1, or a list of their addresses",
    );
  }
  return text;
}

const Environment = z.object({
  PORT: z.string().regex(/^\d+$/, PORT).transform(Number).pipe(z.number().max(65_535, PORT)).default(3000),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: z.string().default("data"),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must look like postgres://user:password@host/database")
    .optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, abort: true, error: "must look like https://courier.example.com" })
    .refine(isOrigin, "must have no path, like https://courier.example.com")
    .transform((url) => new URL(url).origin)
    .optional(),
  TRUST_PROXY: z.string().transform(readTrust).default(false),
  RATE_LIMIT_FACTOR: z.coerce.number(FACTOR).positive(FACTOR).default(1),
  MAP_TILE_URL: z
    .string()
    .regex(
      /^(?=.*\{z\})(?=.*\{x\})(?=.*\{-?y\})https?:\/\/(\{s\}\.)?[\w.-]+(:\d{1,5})?\/\S*$/,
      "must look like https://tiles.example.com/{z}/{x}/{y}.png",
    )
    .optional(),
  MAP_TILE_CREDIT: z.string().optional(),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(", ")}`).default("info"),
});

export type Settings = z.output<typeof Environment>;

/** A setting left empty counts as not set. A value is never echoed, since it may hold a password. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = Environment.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new HostError(
    `${result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`).join("; ")}.`,
  );
}

export function databaseSource({
  DATABASE_URL,
  DATA_DIR,
}: Settings): Exclude<DatabaseSource, { memory: true }> {
  return DATABASE_URL ? { url: DATABASE_URL } : { directory: resolve(DATA_DIR) };
}

/** What the map prints over its tiles. Unless it is set, it names where they come from. */
export function tileCredit({ MAP_TILE_URL, MAP_TILE_CREDIT }: Settings): string | null {
  if (!MAP_TILE_URL) return null;
  const { hostname } = new URL(MAP_TILE_URL.replace("{s}.", ""));
  const isOpenStreetMap = /(^|\.)openstreetmap\.\w+$/.test(hostname);
  return MAP_TILE_CREDIT ?? (isOpenStreetMap ? "© OpenStreetMap contributors" : `Map: ${hostname}`);
}
