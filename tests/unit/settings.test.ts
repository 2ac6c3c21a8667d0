import { describe, expect, it } from "vitest";
import { readSettings, tileCredit } from "../../server/settings";

describe("settings", () => {
  it("default to a private server that trusts no proxy", () => {
    expect(readSettings({ PORT: "", TRUST_PROXY: " " })).toMatchObject({
      PORT: 3000,
      HOST: "127.0.0.1",
      TRUST_PROXY: false,
      RATE_LIMIT_FACTOR: 1,
    });
  });

  it.each([
    ["PUBLIC_URL", "https://Courier.example.com/", "https://courier.example.com"],
    ["TRUST_PROXY", "2", 2],
    ["TRUST_PROXY", "off", false],
    ["TRUST_PROXY", "loopback, 10.0.0.0/8", "loopback, 10.0.0.0/8"],
    [
      "MAP_TILE_URL",
      "https://tiles.example.com/{z}/{x}/{y}.png?key=1",
      "https://tiles.example.com/{z}/{x}/{y}.png?key=1",
    ],
  ])("read %s=%s", (name, value, read) => {
    expect(readSettings({ [name]: value })).toHaveProperty(name, read);
  });

  it.each([
    ["PORT", "http"],
    ["PORT", "70000"],
    ["DATABASE_URL", "mysql://root:secret@db/courier"],
    ["PUBLIC_URL", "courier.example.com"],
    ["PUBLIC_URL", "https://example.com/courier"],
    // It would let any caller choose their own address.
    ["TRUST_PROXY", "true"],
    ["RATE_LIMIT_FACTOR", "0"],
    ["RATE_LIMIT_FACTOR", "lots"],
    ["MAP_TILE_URL", "https://tiles.example.com/"],
    ["LOG_LEVEL", "loud"],
  ])("refuse %s=%s by name, without repeating the value", (name, value) => {
    expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} must (?!.*secret).+\\.$`));
  });
});

it.each([
  ["https://{s}.tiles.example.com/{z}/{x}/{y}.png?key=secret", undefined, "Map: tiles.example.com"],
  ["https://tile.openstreetmap.org/{z}/{x}/{y}.png", undefined, "© OpenStreetMap contributors"],
  ["https://tiles.example.com/{z}/{x}/{y}.png", "© Mapmakers", "© Mapmakers"],
  [undefined, "© Mapmakers", null],
])("tiles from %s with the credit %s print %s", (MAP_TILE_URL, MAP_TILE_CREDIT, printed) => {
  expect(tileCredit(readSettings({ MAP_TILE_URL, MAP_TILE_CREDIT }))).toBe(printed);
});
