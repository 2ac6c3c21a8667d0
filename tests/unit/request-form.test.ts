import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { NEEDS_STREET_OR_PIN } from "@shared/rules/request";
import { HOUR, MINUTE } from "@shared/rules/time";
import { wallTime } from "@shared/rules/wall-time";
import { matchingPlaces } from "@/domain/address-book";
import { pinFor, type AddressPin } from "@/domain/address-pin";
import { atFormFields, BLANK_FORM, NO_PIN, readForm, type RequestForm } from "@/domain/request-form";
import { presetsAt, presetTimes, renewedTimes, soonTimes } from "@/domain/time-presets";

const now = Date.parse("2031-03-17T10:00:00Z");
const LONDON = "Europe/London";
const door: AddressPin = { address: "4 Kirkgate, Leeds", lat: 53.7966, lng: -1.5403, kind: "door" };
const centre: AddressPin = { address: "12 Dock Rd, Bradford", lat: 53.79, lng: -1.75, kind: "centre" };

const TYPED: RequestForm = {
  ...BLANK_FORM,
  ...soonTimes(now, 2 * HOUR),
  pickup_address: door.address,
  pickup_pin: door,
  dropoff_address: centre.address,
  dropoff_pin: centre,
  recipient_name: " Priya Shah ",
  recipient_phone: "01632 960001",
  size: "M",
  description: "Books",
};

const read = (changes: Partial<RequestForm>, at = now) =>
  readForm({ ...TYPED, ...changes }, { now: at, currency: "GBP", country: "GB" });

describe("the request form", () => {
  it("reads what people type", () => {
    expect(read({ weight_kg: "2,5 kg", budget: "£12,50" }).value).toEqual({
      pickup_address: "4 Kirkgate, Leeds",
      pickup_lat: 53.7966,
      pickup_lng: -1.5403,
      pickup_precision: "exact",
      dropoff_address: "12 Dock Rd, Bradford",
      dropoff_lat: 53.79,
      dropoff_lng: -1.75,
      dropoff_precision: "city",
      recipient_name: "Priya Shah",
      recipient_phone: "+441632960001",
      size: "M",
      description: "Books",
      weight_kg: 2.5,
      photo_path: null,
      budget: 12.5,
      pickup_from: "2031-03-17T10:30:00.000Z",
      deliver_by: "2031-03-17T12:30:00.000Z",
      bidding_closes_at: "2031-03-17T10:30:00.000Z",
    });
  });

  it("takes a French phone from a British Vendor, and refuses 12", () => {
    expect(read({ recipient_phone: "+33 6 12 34 56 78" }).value?.recipient_phone).toBe("+33612345678");
    expect(read({ recipient_phone: "12" }).problems).toEqual({
      recipient_phone: expect.stringContaining("not a whole phone number"),
    });
  });

  it.each(["weight_kg", "budget"])("never drops a %s that it cannot read", (field) => {
    expect(Object.keys(read({ [field]: "about ten" }).problems ?? {})).toEqual([field]);
  });

  it("asks for a street or a pin when the address is only a town", () => {
    const town = { ...centre, address: "Bradford", townOnly: true };
    const problemsAs = (kind: AddressPin["kind"]) =>
      read({ dropoff_address: "Bradford", dropoff_pin: { ...town, kind } }).problems;
    expect(problemsAs("centre")).toEqual({ dropoff_address: NEEDS_STREET_OR_PIN });
    expect(problemsAs("guess")).toEqual({ dropoff_address: NEEDS_STREET_OR_PIN });
    expect(problemsAs("door")).toBeNull();
  });

  it("says at the address that it is blank, too long or not found", () => {
    const problemsAt = (dropoff_address: string) => read({ dropoff_address, dropoff_pin: null }).problems;
    expect(problemsAt(" ")).toEqual({ dropoff_address: "Enter the drop-off address." });
    expect(problemsAt("x".repeat(301))).toEqual({ dropoff_address: "Use at most 300 characters." });
    expect(problemsAt("Nowhere")).toEqual({ dropoff_address: NO_PIN });
    expect(problemsAt("https://maps.app.goo.gl/abcdef")?.dropoff_address).toMatch(/link/);
    expect(atFormFields({ pickup_lat: "No" })).toEqual({ pickup_address: "No" });
  });
});

describe("a pin", () => {
  it("on a door outlives additions to its address", () => {
    expect(pinFor("Flat 2, 4 kirkgate Leeds LS1 6BY", door)).toMatchObject({ lat: door.lat, kind: "door" });
  });

  it.each(["14 Kirkgate, Leeds", "4 Kirkgate, Otley", ""])("is not handed on to “%s”", (address) => {
    expect(pinFor(address, door)).toBeNull();
  });

  it("on a town's centre is looked up again after any change", () => {
    expect(pinFor(`${centre.address} on Avon`, centre)).toBeNull();
  });
});

describe("time presets", () => {
  const offered = (at: string) =>
    Object.fromEntries(
      presetsAt(Date.parse(at), LONDON).map(({ value, pickup }) => [value, wallTime(pickup, LONDON)]),
    );

  it("offer soon, later today and tomorrow morning", () => {
    expect(offered("2031-03-17T11:02:00Z")).toEqual({
      soon: "2031-03-17T11:35",
      later: "2031-03-17T14:00",
      tomorrow: "2031-03-18T09:00",
    });
  });

  it("leave out later today at night, and run over midnight", () => {
    expect(offered("2031-03-17T23:50:00Z")).toEqual({
      soon: "2031-03-18T00:20",
      tomorrow: "2031-03-18T09:00",
    });
  });

  it("mean nine by the clock on the morning that it changes", () => {
    expect(offered("2031-03-29T23:30:00Z").tomorrow).toBe("2031-03-30T09:00");
    expect(offered("2031-10-25T22:30:00Z").tomorrow).toBe("2031-10-26T09:00");
  });

  it("are still accepted a quarter of an hour later, at any moment in any zone", () => {
    const zones = fc.constantFrom(LONDON, "America/Santiago", "Australia/Lord_Howe", "Asia/Kathmandu");
    fc.assert(
      fc.property(zones, fc.integer({ min: Date.UTC(2031, 0), max: Date.UTC(2032, 0) }), (zone, at) => {
        for (const { value, pickup } of presetsAt(at, zone)) {
          expect(read(presetTimes(value, pickup, HOUR), at + 15 * MINUTE).problems).toBeNull();
        }
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  it("move a stale Soon on, and never a time that was chosen", () => {
    const times = soonTimes(now, 3 * HOUR);
    expect(renewedTimes(times, now + MINUTE, null)).toBeNull();
    expect(renewedTimes(times, now + HOUR, null)).toEqual(soonTimes(now + HOUR, 3 * HOUR));
    expect(renewedTimes({ ...times, preset: null }, now + HOUR, null)).toBeNull();
  });
});

describe("the address book", () => {
  const entry = (name: string, address: string) => ({
    name,
    address,
    phone: "",
    lat: 0,
    lng: 0,
    precision: "exact" as const,
  });
  const book = [
    entry("Zoë Müller", "3 Mill Lane, Otley"),
    entry("Ann Hamill", "9 High St, Leeds"),
    entry("山田", "東京都港区芝公園4"),
  ];
  const found = (typed: string) => matchingPlaces(book, typed).map(({ name }) => name);

  it("finds the starts of words in names and addresses, with or without accents", () => {
    expect(found("mill")).toEqual(["Zoë Müller"]);
    expect(found("otl, ZOE")).toEqual(["Zoë Müller"]);
    expect(found("港区")).toEqual(["山田"]);
    expect(found("york")).toEqual([]);
  });
});
