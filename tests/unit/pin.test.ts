import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { metresBetween } from "@shared/rules/distance";
import { plusCodeTown, readPin } from "@shared/rules/pin";

const DOOR = { lat: 53.7966, lng: -1.5403 };
const LEEDS = { lat: 53.79648, lng: -1.54785 };

const metresOff = (typed: string, expected = DOOR) => {
  const point = readPin(typed, LEEDS)?.value;
  return point ? metresBetween(point, expected) : Infinity;
};

describe("coordinates", () => {
  it.each([
    "53.7966, -1.5403",
    "53.7966,-1.5403",
    "53.7966 -1.5403",
    "53.7966\t-1.5403",
    " (53.7966, −1.5403) ",
    "53,7966; -1,5403",
    "53,7966 -1,5403",
    "53,7966, -1,5403",
    "lat: 53.7966, lng: -1.5403",
    "53.7966° N, 1.5403° W",
    "53.7966N 1.5403W",
    "1.5403 W 53.7966 N",
    "N 53.7966 W 1.5403",
    `53°47'47.8"N 1°32'25.1"W`,
    "53° 47′ 47.8″ N, 1° 32′ 25.1″ W",
    "N53° 47.796 W001° 32.418",
  ])("reads %s", (typed) => {
    expect(metresOff(typed)).toBeLessThan(3);
  });

  it("names the cause when they are out of range", () => {
    expect(readPin("153.7966, -1.5403")?.problem).toMatch(/out of range/);
    expect(readPin(`53°67'00"N 1°32'25"W`)?.problem).toMatch(/out of range/);
  });

  it.each([
    "12 Dock Rd, Leeds",
    "12, 14",
    "53.7966",
    "53.1 N 1.5 S",
    "Flat 2+3, York",
    "+44 1632 960001",
    "",
  ])("takes “%s” for no pin at all", (typed) => {
    expect(readPin(typed)).toBeNull();
  });
});

describe("map links", () => {
  it.each([
    "https://www.google.com/maps/@53.7966,-1.5403,17z",
    "https://www.google.com/maps/place/Kirkgate/@53.79,-1.55,15z/data=!3m1!4b1!8m2!3d53.7966!4d-1.5403!16s",
    "https://maps.google.com/?q=53.7966,-1.5403",
    "https://www.google.com/maps/search/?api=1&query=53.7966%2C-1.5403",
    "https://www.google.com/maps/search/53.7966,+-1.5403",
    "https://www.google.com/maps/dir/53.1,-1.1/53.7966,-1.5403/@53.4,-1.3,10z",
    "https://www.google.com/maps/dir/?api=1&origin=53.1,-1.1&destination=53.7966,-1.5403",
    "https://maps.apple.com/?ll=53.7966,-1.5403&q=Dropped%20Pin",
    "https://maps.apple.com/place?coordinate=53.7966,-1.5403",
    "https://www.openstreetmap.org/?mlat=53.7966&mlon=-1.5403#map=12/53.7/-1.6",
    "https://www.openstreetmap.org/#map=19/53.7966/-1.5403",
    "https://waze.com/ul?ll=53.7966%2C-1.5403&navigate=yes",
    "https://www.bing.com/maps?cp=53.7966~-1.5403&lvl=17",
    "https://yandex.com/maps/?ll=-1.5403%2C53.7966&z=17",
    "geo:53.7966,-1.5403?z=17",
    "geo:0,0?q=53.7966,-1.5403(Shop)",
    "Here it is: www.google.com/maps/@53.7966,-1.5403,17z thanks",
  ])("reads %s", (typed) => {
    expect(metresOff(typed)).toBeLessThan(1);
  });

  it.each([
    "https://maps.app.goo.gl/AbCdEf123",
    "https://www.google.com/maps/dir/York/Leeds/@53.87,-1.31,11z",
    "https://www.google.com/maps?q=12,14th+Street",
    "geo:0,0?q=Kirkgate",
  ])("says that %s holds no position", (typed) => {
    expect(readPin(typed)?.problem).toMatch(/holds no coordinates/);
  });
});

describe("plus codes", () => {
  it.each(["9C5WQFW5+JV", "9c5wqfw5+jv", "https://plus.codes/9C5WQFW5+JV", "QFW5+JV", "QFW5+JVR Leeds, UK"])(
    "reads %s",
    (typed) => {
      expect(metresOff(typed)).toBeLessThan(10);
    },
  );

  it("finds a short code again from anywhere nearby, across every border of the grid", () => {
    const nearby = fc.integer({ min: -400, max: 400 }).map((thousandths) => thousandths / 1000);
    const fullCode = fc.stringMatching(/^[3-9][3-9CFGHJMPQR][2-9CFGHJMPQRVWX]{6}\+[2-9CFGHJMPQRVWX]{2,4}$/);
    fc.assert(
      fc.property(fullCode, nearby, nearby, (code, north, east) => {
        const point = readPin(code)!.value!;
        expect(readPin(code.slice(4), { lat: point.lat + north, lng: point.lng + east })!.value).toEqual(
          point,
        );
      }),
      { seed: 7, numRuns: 500 },
    );
  });

  it("asks for the town of a short code that has nothing to be near", () => {
    expect(readPin("QFW5+JV")?.problem).toMatch(/Add its town/);
  });

  it("refuses a code that is off the globe", () => {
    expect(readPin("XX5WQFW5+JV")?.problem).toMatch(/not valid/);
  });

  it("gives the town beside a short code only", () => {
    expect(plusCodeTown("QFW5+JV, Leeds, UK")).toBe("Leeds, UK");
    expect(plusCodeTown("QFW5+JV")).toBeUndefined();
    expect(plusCodeTown("9C5WQFW5+JV Leeds")).toBeUndefined();
  });
});
