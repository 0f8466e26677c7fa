import json
import unicodedata
from datetime import UTC, datetime

import pytest
from rest_framework.exceptions import ParseError, ValidationError

from watchpost.core.parsers import MAX_JSON_VALUE_COUNT
from watchpost.ingest.generic.adapter import parse_event

OPTIONAL_FIELDS = [
    "severity",
    "externalId",
    "occurredAt",
    "cameraName",
    "zoneName",
    "title",
    "body",
    "reportKind",
    "webUrl",
    "dwellSeconds",
    "images",
]


def parse_fields(**fields):
    return parse_event(json.dumps({"type": "no_helmet", **fields}).encode())


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16"])
def test_accents_survive_every_unicode_encoding(encoding):
    document = '{"type": "running", "zoneName": "Őrbódé"}'.encode(encoding)

    assert parse_event(document).zone_name == "Őrbódé"


@pytest.mark.parametrize("value", ["NO_HELMET", " no_helmet ", "No Helmet", "no-helmet"])
def test_type_ignores_case_and_separators(value):
    assert parse_fields(type=value).type == "no_helmet"


def test_severity_ignores_case():
    assert parse_fields(severity="Warning").severity == "warning"


@pytest.mark.parametrize("key", ["zone_name", "ZoneName", "ZONENAME", "zone name "])
def test_keys_ignore_case_and_separators(key):
    assert parse_fields(**{key: "Dock"}).zone_name == "Dock"


@pytest.mark.parametrize("value", [None, "", " "])
def test_null_and_blank_values_count_as_absent(value):
    assert parse_fields(**dict.fromkeys(OPTIONAL_FIELDS, value)) == parse_fields()


@pytest.mark.parametrize(
    "name", ["TOR SÜD", " Tor  Süd ", "Tor\u00a0Süd", unicodedata.normalize("NFD", "Tor Süd")]
)
def test_spellings_of_a_camera_name_identify_one_camera(name):
    assert parse_fields(cameraName=name).camera.external_id == "tor süd"


@pytest.mark.parametrize(
    "value",
    [
        "2025-03-01T08:39:12Z",
        "2025-03-01t08:39:12z",
        "2025-03-01T09:39:12+01:00",
        "2025-03-01 09:39:12 +0100",
        "2025-03-01T08:39:12.0000000Z",
        "20250301T083912Z",
        1740818352,
        1740818352.0,
        1740818352000,
        "1740818352",
    ],
)
def test_spellings_of_a_time_are_equal(value):
    assert parse_fields(occurredAt=value).occurred_at == datetime(2025, 3, 1, 8, 39, 12, tzinfo=UTC)


def test_time_without_an_offset_stays_naive():
    assert parse_fields(occurredAt="2025-03-01T08:39:12").occurred_at.tzinfo is None


def test_numeric_external_id_equals_its_string():
    assert parse_fields(externalId=123).external_id == "123"


@pytest.mark.parametrize("value", [95, 94.7, "95"])
def test_dwell_seconds_are_rounded(value):
    assert parse_fields(dwellSeconds=value).dwell_seconds == 95


def test_report_kind_is_ignored_for_other_types():
    assert parse_fields(reportKind="heatmap").report_kind is None


def test_document_with_too_many_values_is_refused():
    with pytest.raises(ParseError, match=str(MAX_JSON_VALUE_COUNT)):
        parse_fields(images=[None] * MAX_JSON_VALUE_COUNT)


def test_unknown_field_is_named_in_a_warning():
    assert parse_fields(camera="Gate").warnings == ("event['camera'] was dropped: Unknown field.",)


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("type", None),
        ("type", "fire"),
        ("severity", "high"),
        ("occurred_at", "01/02/2025 10:00"),
        ("occurred_at", "2025-02-30T10:00:00Z"),
        ("occurred_at", 10**30),
        ("occurred_at", True),
        ("report_kind", "sales"),
        ("web_url", "javascript:alert(1)"),
        ("web_url", "example.com/report"),
        ("web_url", "https://"),
        ("dwell_seconds", -1),
        ("dwell_seconds", float("nan")),
        ("camera_name", ["Gate"]),
        ("camera_name", "x" * 201),
        ("title", "nul\0character"),
        ("body", "lone \ud800 surrogate"),
    ],
    ids=ascii,
)
def test_invalid_value_is_refused_under_its_field(field_name, value):
    with pytest.raises(ValidationError) as error_info:
        parse_fields(**{field_name: value})

    assert list(error_info.value.detail) == [field_name]
