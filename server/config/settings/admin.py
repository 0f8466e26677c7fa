"""Branding and navigation of the administration pages (django-unfold)."""

from django.templatetags.static import static

UNFOLD = {
    "SITE_TITLE": "Watchpost",
    "SITE_HEADER": "Watchpost",
    "SITE_URL": None,
    "SITE_ICON": lambda _request: static("accounts/icon.svg"),
    "SITE_FAVICONS": [
        {
            "rel": "icon",
            "type": "image/svg+xml",
            "href": lambda _request: static("accounts/icon.svg"),
        }
    ],
    "LOGIN": {"image": lambda _request: static("accounts/login.svg")},
    "STYLES": [lambda _request: static("accounts/admin.css")],
    "BORDER_RADIUS": "12px",
    "DASHBOARD_CALLBACK": "watchpost.sites.admin.overview.add_overview_context",
    "SIDEBAR": {"navigation": "watchpost.accounts.admin.navigation.build_navigation"},
    "COLORS": {
        "base": {
            "50": "#F4F4FB",
            "100": "#ECECF7",
            "200": "#E1E1F0",
            "300": "#C9C7DF",
            "400": "#A7A4C4",
            "500": "#5E5C7A",
            "600": "#484664",
            "700": "#3A3757",
            "800": "#2D2A47",
            "900": "#19172B",
            "950": "#0D0C18",
        },
        "primary": {
            "50": "#F6F4FF",
            "100": "#ECE8FF",
            "200": "#DAD3FF",
            "300": "#C2B7FF",
            "400": "#B3A6FF",
            "500": "#A899FF",
            "600": "#5138D6",
            "700": "#432DB5",
            "800": "#3A2699",
            "900": "#241765",
            "950": "#17113F",
        },
    },
}
