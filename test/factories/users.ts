import type { User } from "@/services/api/schema";

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: "user-1",
    email: "operator@example.com",
    name: "Day Operator",
    locale: "system",
    theme: "system",
    createdAt: "2026-11-02T08:00:00Z",
    ...overrides,
  };
}
