import { isEntitlementActive } from "./entitlement";

const entitlement = {
  active: true,
  productId: "unlimited_monthly",
  expiresAt: "2026-05-10T12:00:00Z",
  checkedAt: "2026-05-01T12:00:00Z",
};

it("is inactive before the first store response", () => {
  expect(isEntitlementActive(null, new Date("2026-05-02"))).toBe(false);
});

it("ends at once when the store reports it inactive", () => {
  expect(isEntitlementActive({ ...entitlement, active: false }, new Date("2026-05-02"))).toBe(
    false,
  );
});

it("is active one minute before the grace period ends", () => {
  expect(isEntitlementActive(entitlement, new Date("2026-05-13T11:59:00Z"))).toBe(true);
});

it("is inactive one minute after the grace period ends", () => {
  expect(isEntitlementActive(entitlement, new Date("2026-05-13T12:01:00Z"))).toBe(false);
});

it.each([
  ["2026-05-04T11:59:00Z", true],
  ["2026-05-04T12:01:00Z", false],
])("counts from checkedAt without expiresAt, so at %s active is %p", (timestamp, expected) => {
  expect(isEntitlementActive({ ...entitlement, expiresAt: null }, new Date(timestamp))).toBe(
    expected,
  );
});
