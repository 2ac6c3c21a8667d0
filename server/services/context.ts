import type { Geocoder } from "../integrations/geocoder";
import type { Notice } from "../realtime/notice";
import type { Database } from "../storage/database";

export type { Viewer } from "../storage/accounts";

/** Epoch milliseconds. */
export type Clock = () => number;

/** What every service is built from. */
export interface Context {
  database: Database;
  clock: Clock;
  geocoder: Geocoder;
  /** The base of pass links, with no slash at its end. */
  publicUrl(): string;
  publish(notices: Notice[]): void;
}
