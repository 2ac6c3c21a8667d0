import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { metresBetween } from "@shared/rules/distance";
import { placeName } from "@shared/rules/place-name";
import { loadGeocoder } from "../../server/integrations/geocoder";

const geocoder = await loadGeocoder();

const LEEDS = { lat: 53.8, lng: -1.55 };
const BOSTON = { lat: 42.36, lng: -71.06 };
const CHICAGO = { lat: 41.88, lng: -87.63 };
const BERLIN = { lat: 52.52, lng: 13.4 };

const named = (address: string, near = LEEDS) => {
  const place = geocoder.resolve(address, near);
  return place && `${place.area} ${place.country}`;
};

describe("resolving an address", () => {
  it.each([
    ["München", "Munich DE"],
    ["Munchen", "Munich DE"],
    ["Muenchen", "Munich DE"],
    ["MUNICH", "Munich DE"],
    ["Lodz", "Łódź PL"],
    ["sao paulo", "São Paulo BR"],
    ["Москва", "Moscow RU"],
    ["г. Москва, Тверская 7", "Moscow RU"],
    ["東京都渋谷区神南1-2-3", "Tokyo JP"],
    ["서울특별시 중구 세종대로 110", "Seoul KR"],
    ["القاهرة", "Cairo EG"],
    ["Saint Albans", "St Albans GB"],
    ["Stoke on Trent", "Stoke-on-Trent GB"],
    ["Bad Homburg", "Bad Homburg vor der Höhe DE"],
    ["Luxembourg", "Luxembourg LU"],
  ])("knows %s by any spelling", (address, town) => {
    expect(named(address)).toBe(town);
  });

  it.each([
    ["Leds", "Leeds GB"],
    ["Yrok", "York GB"],
    ["Manchesster", "Manchester GB"],
    ["12 Dock Rd, Bradfird", "Bradford GB"],
    ["12 Dock Rd Harogate HG1 1AA", "Harrogate GB"],
    ["Winton-Salem", "Winston-Salem US"],
  ])("forgives the typo in %s", (address, town) => {
    expect(named(address)).toBe(town);
  });

  it.each([
    ["12 Dock Rd Leeds LS1 4AB", "Leeds GB"],
    ["Leeds West Yorkshire LS1 1AA United Kingdom", "Leeds GB"],
    ["Leicester, Leicestershire", "Leicester GB"],
    ["12 High St, Otley, Leeds", "Otley GB"],
    ["Hauptstraße 5 10115 Berlin", "Berlin DE"],
    ["Marienplatz 1, 80331 München, Bayern", "Munich DE"],
    ["Damrak 1, 1012 LG Amsterdam", "Amsterdam NL"],
    ["Via Roma 5, 20121 Milano MI", "Milan IT"],
    ["350 5th Ave New York NY 10118", "New York City US"],
    ["12 Main St Albany New York", "Albany US"],
    ["Paris TX", "Paris US"],
    ["Leeds, Maine", "Leeds US"],
  ])("reads past the postcode, region and missing commas of %s", (address, town) => {
    expect(named(address)).toBe(town);
  });

  it.each([
    ["London Road, Leeds", "Leeds GB"],
    ["London Road Leeds", "Leeds GB"],
    ["Leeds Road, Bradford", "Bradford GB"],
    ["12 York Place Leeds", "Leeds GB"],
    ["Leeds, London Road", "Leeds GB"],
    ["12 Rue de Lyon, 75012 Paris", "Paris FR"],
  ])("does not take the street of %s for its town", (address, town) => {
    expect(named(address)).toBe(town);
  });

  it.each([
    "12 London Road",
    "4 Victoria Street",
    "12 Mill Lane",
    "Via Roma 5",
    "Flat 2, Victoria House",
    "12 Dock Rd, Nowhereville",
    "Dock",
    "Work",
    "Back door",
    "Town Hall",
    "10 The Mall",
    "12 Green Lanes",
    "Ikea",
    "LS1 4AB",
    "Germany",
    "Leeds, France",
    "Leeds, Texas",
    "asdfgh",
    "?!",
  ])("makes no guess at %s", (address) => {
    expect(named(address)).toBeNull();
  });

  it("prefers the town near the base city, and otherwise the larger", () => {
    expect(named("Cambridge", LEEDS)).toBe("Cambridge GB");
    expect(named("Cambridge", BOSTON)).toBe("Cambridge US");
    expect(geocoder.resolve("Portland", BOSTON)?.region).toMatch(/Maine/);
    expect(geocoder.resolve("Springfield", CHICAGO)?.region).toMatch(/Illinois/);
    expect(geocoder.resolve("Schwerin", BERLIN)?.region).toMatch(/Mecklenburg/);
    expect(geocoder.resolve("Portland")?.region).toMatch(/Oregon/);
  });

  it("does not let a city's old name take a town's own", () => {
    expect(named("Puyallup, United States")).toBe("Puyallup US");
    expect(named("Roma")).toBe("Rome IT");
  });

  it("keeps the typed text, and says whether it names more than the town", () => {
    expect(geocoder.resolve("12a  Dock Rd., leds", LEEDS)).toMatchObject({
      address: "12a  Dock Rd., leds",
      precision: "city",
      town_only: false,
      town: { time_zone: "Europe/London", currency: "GBP" },
    });
    expect(geocoder.resolve("Leeds, West Yorkshire, UK", LEEDS)?.town_only).toBe(true);
  });

  it("takes a pin typed as an address for an exact place", () => {
    for (const typed of ["53.7966, -1.5403", "QFW5+JV Leeds"]) {
      const place = geocoder.resolve(typed, BERLIN)!;
      expect(place).toMatchObject({ area: "Leeds", precision: "exact", town_only: false });
      expect(metresBetween(place, { lat: 53.7966, lng: -1.5403 })).toBeLessThan(10);
    }
    expect(geocoder.resolve("QFW5+JV Nowhereville", BERLIN)).toBeNull();
  });

  it("answers any text with a place on earth or nothing", () => {
    fc.assert(
      fc.property(fc.string({ unit: "binary", maxLength: 60 }), (text) => {
        for (const place of geocoder.search(text, LEEDS)) expect(Math.abs(place.lat)).toBeLessThanOrEqual(90);
      }),
      { seed: 11, numRuns: 300 },
    );
  });
});

describe("searching", () => {
  it("finishes the town and leaves the street alone", () => {
    expect(geocoder.search("12 Dock Rd, Brad", LEEDS)[0]).toMatchObject({
      address: "12 Dock Rd, Bradford",
      country: "GB",
    });
  });

  it("does not take a street being typed for a town", () => {
    expect(geocoder.search("12 Dock", LEEDS)).toEqual([]);
  });

  it("tells towns of one name apart", () => {
    const newports = geocoder.search("Newport", LEEDS);
    expect(newports).toHaveLength(8);
    expect(new Set(newports.map(({ area, region }) => area + region)).size).toBe(8);
  });
});

describe("naming a pin's area", () => {
  it("takes the town in the text when the pin bears it out", () => {
    expect(geocoder.areaOf("4 Kirkgate, Leeds", { lat: 53.8426, lng: -1.6375 })).toBe("Leeds");
  });

  it("takes the town at the pin when the text names none, or one far away", () => {
    const york = { lat: 53.96, lng: -1.08 };
    expect(geocoder.areaOf("Goods entrance", york)).toBe("York");
    expect(geocoder.areaOf("4 Kirkgate, Leeds", york)).toBe("York");
  });

  it("names something even at sea", () => {
    expect(geocoder.nearest({ lat: -60, lng: 180 }).name).not.toBe("");
  });
});

it("labels a map with the largest towns in view first", () => {
  const towns = geocoder.townsWithin({ south: 53.7, west: -1.9, north: 54, east: -1 });
  expect(towns.slice(0, 3).map(({ name }) => name)).toEqual(["Leeds", "Bradford", "York"]);
});

it.each([
  ["Otley", "GB", "Otley, Leeds"],
  ["York", "GB", "York, England"],
  ["Otley", undefined, "Otley, Leeds, United Kingdom"],
  ["Paris TX", "GB", "Paris, Texas, United States"],
  ["Singapore", "GB", "Singapore"],
])("%s is named to a Vendor in %s as %s", (town, home, name) => {
  expect(placeName(geocoder.resolve(town, LEEDS)!, home)).toBe(name);
});
