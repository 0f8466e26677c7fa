"""The admin's sidebar, built from the registered models that the user may view."""

from typing import Any

from django.contrib import admin
from django.http import HttpRequest
from django.urls import reverse
from django.utils.translation import gettext as _

# Material Symbols by model label, in sidebar order. Other models follow with DEFAULT_ICON.
MODEL_ICONS = {
    "sites.Site": "location_on",
    "sites.Membership": "group",
    "sites.Invitation": "mail",
    "sites.EventSource": "hub",
    "sites.Camera": "videocam",
    "events.Event": "notifications_active",
    "push.PushDelivery": "send",
    "push.Device": "smartphone",
    "uploads.Upload": "cloud_upload",
    "accounts.User": "person",
    "auth.Group": "shield_person",
}
DEFAULT_ICON = "table_rows"


def build_navigation(request: HttpRequest) -> list[dict[str, Any]]:
    items_by_app_name: dict[str, list[dict[str, str]]] = {}
    models = [(app, model) for app in admin.site.get_app_list(request) for model in app["models"]]
    for app, model in sorted(models, key=lambda pair: _get_sort_index(*pair)):
        icon = MODEL_ICONS.get(_get_model_label(app, model), DEFAULT_ICON)
        item = {
            "title": model["name"],
            "icon": icon,
            "link": model["admin_url"] or model["add_url"],
        }
        items_by_app_name.setdefault(app["name"], []).append(item)

    overview_item = {"title": _("Overview"), "icon": "dashboard", "link": reverse("admin:index")}
    app_groups = [{"title": name, "items": items} for name, items in items_by_app_name.items()]
    return [{"items": [overview_item]}, *app_groups]


def _get_model_label(app: dict[str, Any], model: dict[str, Any]) -> str:
    return f"{app['app_label']}.{model['object_name']}"


def _get_sort_index(app: dict[str, Any], model: dict[str, Any]) -> int:
    label = _get_model_label(app, model)
    return list(MODEL_ICONS).index(label) if label in MODEL_ICONS else len(MODEL_ICONS)
