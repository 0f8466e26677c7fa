import { redactError } from "@/services/device/redactError";

it.each([
  ["GET https://api.example.com/images/7?signature=abc failed", "GET [url] failed"],
  ["Cannot open file:///data/videos/lobby.mp4", "Cannot open [url]"],
  ["Header Bearer abc:123 rejected", "Header [token] rejected"],
  ['{"refreshToken":"eyJhbGci.eyJzaWQi.c2ln-_"}', '{"refreshToken":"[token]"}'],
  ["No account for kezelő+1@example.com here", "No account for [email] here"],
  ["Failed to connect to /192.0.2.10:443", "Failed to connect to /[ip]:443"],
  ["partNumber=3: expected 16 bytes", "partNumber=3: expected 16 bytes"],
])("turns the message %j into %j", (message, expectedMessage) => {
  expect(redactError(new Error(message)).message).toBe(expectedMessage);
});

it("redacts the stack's message and keeps its frames", () => {
  const error = new TypeError("Unknown user operator@example.com");
  error.stack = `TypeError: ${error.message}\n    at signIn (address at index.android.bundle:1:52)`;

  expect(redactError(error).stack).toBe(
    "TypeError: Unknown user [email]\n    at signIn (address at index.android.bundle:1:52)",
  );
});

it("wraps a thrown value that is not an Error", () => {
  expect(redactError("operator@example.com")).toEqual(new Error("[email]"));
});
