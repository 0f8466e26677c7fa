import { getInitials } from "@/features/settings/viewModels/getInitials";

it.each([
  ["Day Operator", "DO"],
  ["operator", "O"],
  [" Night  Shift Lead ", "NL"],
  ["éjszakai őr".normalize("NFD"), "ÉŐ"],
  ["🦺 Safety", "🦺S"],
])("abbreviates %j to %j", (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
