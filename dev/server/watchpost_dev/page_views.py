"""The simulator page and the stand-in for the analysis website."""

import json
from typing import Any

from django.conf import settings
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import render
from django.templatetags.static import static
from django.utils import translation

from watchpost.events.models import EventType, Severity
from watchpost.ingest.severities import DEFAULT_SEVERITIES
from watchpost_dev.credentials import SOURCE_TOKEN
from watchpost_dev.scenes import Scene, load_scenes

SEVERITIES_DESCENDING = (Severity.CRITICAL, Severity.WARNING, Severity.INFO)


def show_simulator(request: HttpRequest) -> HttpResponse:
    scenes = sorted(load_scenes(), key=_get_scene_sort_key)
    return _render_page(
        request,
        "simulator",
        cards=[_build_scene_card(scene) for scene in scenes],
        severities=SEVERITIES_DESCENDING,
        source_token=request.GET.get("sourceToken", SOURCE_TOKEN),
        analysis_service_token=settings.ANALYSIS_SERVICE_TOKEN,
    )


def show_website(request: HttpRequest) -> HttpResponse:
    return _render_page(request, "website", analysis_service_token=settings.ANALYSIS_SERVICE_TOKEN)


def show_report(request: HttpRequest, report_kind: str) -> HttpResponse:
    scene = next((scene for scene in load_scenes() if scene.report_kind == report_kind), None)
    if scene is None:
        raise Http404
    return _render_page(request, "report", scene=scene, image_url=_get_frame_urls(scene)[0])


def show_analysis(request: HttpRequest, job_id: str) -> HttpResponse:
    return _render_page(request, "analysis", job_id=job_id)


def _render_page(request: HttpRequest, name: str, **context: Any) -> HttpResponse:
    # These pages are not translated, so the models' labels must stay in English too.
    with translation.override("en"):
        return render(request, f"watchpost_dev/{name}.html", context)


def _get_scene_sort_key(scene: Scene) -> tuple[int, int]:
    severity_index = SEVERITIES_DESCENDING.index(DEFAULT_SEVERITIES[scene.type])
    return severity_index, list(EventType).index(scene.type)


def _build_scene_card(scene: Scene) -> dict[str, Any]:
    frame_urls = _get_frame_urls(scene)
    return {
        "scene": scene,
        "title": (scene.report_kind or scene.type).label,
        "severity": DEFAULT_SEVERITIES[scene.type],
        "image_url": frame_urls[0],
        "event_json": json.dumps(scene.build_event_body()),
        "frame_urls_json": json.dumps(frame_urls),
    }


def _get_frame_urls(scene: Scene) -> list[str]:
    return [static(f"frames/{frame.path.name}") for frame in scene.frames]
