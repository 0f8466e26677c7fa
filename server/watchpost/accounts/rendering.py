"""The three layouts of the pages that mailed links open. All texts are escaped as plain text."""

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils.translation import gettext as _

from watchpost.accounts.forms import LinkPageForm


def render_form_page(
    form: LinkPageForm, *, title: str, description: str, submit_label: str, note: str = ""
) -> HttpResponse:
    context = {
        "form": form,
        "title": title,
        "description": description,
        "submit_label": submit_label,
        "note": note,
    }
    return render(form.request, "accounts/pages/form.html", context)


def render_success_page(request: HttpRequest, *, title: str, description: str) -> HttpResponse:
    context = {"is_success": True, "title": title, "description": description}
    return render(request, "accounts/pages/result.html", context)


def render_invalid_link_page(request: HttpRequest, *, description: str) -> HttpResponse:
    title = _("This link no longer works")
    context = {"is_success": False, "title": title, "description": description}
    return render(request, "accounts/pages/result.html", context, status=404)
