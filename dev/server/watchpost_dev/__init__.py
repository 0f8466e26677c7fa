"""Development additions to the server. The release does not contain this package."""
