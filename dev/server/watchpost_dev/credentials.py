"""The fixed logins and tokens of a development server. dev/README.md lists them."""

# ruff: noqa: S105 (these values are public and protect nothing)

SECRET_KEY = "development-only-secret-key-that-is-published-in-the-repository"

PASSWORD = "watchpost-dev"
DAY_OPERATOR_EMAIL = "operator@example.com"
NIGHT_OPERATOR_EMAIL = "night-operator@example.com"
CUSTOMER_EMAIL = "customer@example.com"
ADMINISTRATOR_EMAIL = "admin@example.com"

SOURCE_TOKEN = "watchpost-dev-source"
ANALYSIS_SERVICE_TOKEN = "watchpost-dev-analysis"
