"""Keeps credentials out of the log, wherever in a record they appear."""

import logging
import re

# The first group of each pattern is kept, and the rest of the match is replaced.
SECRET_PATTERNS = tuple(
    re.compile(pattern, re.IGNORECASE)
    for pattern in (
        # The Hikvision listener's path contains the source token.
        r"(/hik/)[^\s\"']+",
        # Mailed links and signed URLs.
        r"([?&][\w-]*(?:token|password|signature|credential)=)[^\s\"'&]+",
        r"(\bBearer )[\w.:~+/=-]{16,}",
        # A JWT.
        r"()\beyJ[\w-]+\.[\w-]+\.[\w-]+",
        # The password in a URL.
        r"(://[^\s/:@]*:)[^\s/@]+(?=@)",
    )
)


class RedactingFormatter(logging.Formatter):
    """Redacts the formatted record, which includes its arguments and traceback."""

    def format(self, record: logging.LogRecord) -> str:
        text = super().format(record)
        for pattern in SECRET_PATTERNS:
            text = pattern.sub(r"\1[redacted]", text)
        return text
