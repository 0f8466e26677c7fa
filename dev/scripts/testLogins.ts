/** The seeded logins, which must match dev/server/watchpost_dev/credentials.py. */
const PASSWORD = "watchpost-dev";

export const OPERATOR_LOGIN = { email: "operator@example.com", password: PASSWORD };
export const ADMINISTRATOR_LOGIN = { email: "admin@example.com", password: PASSWORD };
