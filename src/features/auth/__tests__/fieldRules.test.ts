import { validateEmail, validateName, validateNewPassword } from "@/features/auth/state";

it.each(["a@example.com", " Day.Operator+yard@mail.example.co.uk ", "kezelo@példa.hu"])(
  "accepts the address %j",
  (email) => {
    expect(validateEmail(email)).toBeUndefined();
  },
);

it.each([
  "operator",
  "operator@example",
  "day operator@example.com",
  "a@b@example.com",
  "a@example..com",
])("rejects the address %j", (email) => {
  expect(validateEmail(email)).toBe("Enter an address like name@example.com.");
});

it("rejects a name that is only whitespace", () => {
  expect(validateName("  ")).toBe("Enter your name.");
});

it("names the limit when a name is too long", () => {
  expect(validateName("n".repeat(151))).toBe("Use at most 150 characters.");
});

it("accepts a password of exactly 8 characters", () => {
  expect(validateNewPassword("k3!x 9Qz")).toBeUndefined();
});

it("counts a surrogate pair in a password as one character", () => {
  expect(validateNewPassword("🔑🔑🔑🔑")).toBe("Use at least 8 characters.");
});
