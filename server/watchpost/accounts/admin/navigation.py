"""The admin's sidebar. A test fails when a registered model is missing from it."""

from typing import Any

from django.contrib import admin
from django.http import HttpRequest
from django.urls import reverse
from django.utils.translation import gettext_lazy as _

# Each section has a title and the Material Symbols of its models, by model label.
SECTIONS = (
    (
        _("Monitoring"),
        {
            "sites.Site": "location_on",
            "sites.EventSource": "hub",
            "sites.Camera": "videocam",
        },
    ),
    (
        _("People"),
        {
            "sites.Membership": "group",
            "sites.Invitation": "mail",
            "accounts.User": "person",
            "auth.Group": "shield_person",
        },
    ),
    (
        _("Activity"),
        {
            "events.Event": "notifications_active",
            "push.PushDelivery": "send",
            "push.Device": "smartphone",
            "uploads.Upload": "cloud_upload",
        },
    ),
)


def build_navigation(request: HttpRequest) -> list[dict[str, Any]]:
    """Return Unfold's navigation groups with the models that request.user may view."""
    viewable_models = {
        f"{app['app_label']}.{model['object_name']}": model
        for app in admin.site.get_app_list(request)
        for model in app["models"]
        if model["admin_url"]
    }
    overview_item = {"title": _("Overview"), "icon": "dashboard", "link": reverse("admin:index")}
    groups: list[dict[str, Any]] = [{"items": [overview_item]}]
    for title, icons in SECTIONS:
        items = [
            {"title": model["name"], "icon": icon, "link": model["admin_url"]}
            for label, icon in icons.items()
            if (model := viewable_models.get(label))
        ]
        if items:
            groups.append({"title": title, "items": items})
    return groups
