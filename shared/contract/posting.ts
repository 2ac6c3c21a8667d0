import { z } from "zod";
import { PRECISIONS, requestFields } from "../rules/request";
import { queryNumber } from "./common";
import { route } from "./route";

export const KnownPlace = z.object({
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  precision: z.enum(PRECISIONS),
});
export type KnownPlace = z.output<typeof KnownPlace>;

export const Recipient = KnownPlace.extend({ name: z.string(), phone: z.string() });
export type Recipient = z.output<typeof Recipient>;

export const AddressBook = z.object({ pickups: z.array(KnownPlace), recipients: z.array(Recipient) });
export type AddressBook = z.output<typeof AddressBook>;

export const PriceGuide = z.object({
  jobs: z.int(),
  lowest: z.number(),
  /** The middle price, and so one that was really agreed. */
  typical: z.number(),
  highest: z.number(),
  currency: z.string(),
});
export type PriceGuide = z.output<typeof PriceGuide>;

const METRES = "Give the straight-line distance in metres.";

export const postingRoutes = {
  addressBook: route({
    method: "get",
    path: "/address-book",
    summary: "The pickups and recipients of your recent requests, last used first",
    access: "vendor",
    output: AddressBook,
  }),
  priceGuide: route({
    method: "get",
    path: "/price-guide",
    summary: "What your recent jobs of this size and a like distance cost; null until there are three",
    access: "vendor",
    query: z.object({ size: requestFields.shape.size, metres: queryNumber(z.number(METRES).min(0, METRES)) }),
    output: z.object({ guide: PriceGuide.nullable() }),
  }),
};
