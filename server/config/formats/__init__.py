"""Times in the administration pages have seconds and a time zone, to match camera footage."""
