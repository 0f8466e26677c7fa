"""Checks that every app's translation catalogs are complete and current.

To update an app's catalogs, run in its directory:
    django-admin makemessages --locale de --locale hu --no-location --no-obsolete
    django-admin compilemessages
"""

import os
import re
import shutil
from contextlib import chdir

import polib
import pytest
from django.conf import settings
from django.core.management import call_command

APPS_DIRECTORY = settings.BASE_DIR / "watchpost"
APP_NAMES = sorted(path.parent.name for path in APPS_DIRECTORY.glob("*/__init__.py"))
LANGUAGES = [code for code, _name in settings.LANGUAGES if code != settings.LANGUAGE_CODE]
CATALOG_PATHS = [
    f"{app_name}/locale/{language}/LC_MESSAGES/django.po"
    for app_name in APP_NAMES
    for language in LANGUAGES
]
PLACEHOLDER_PATTERN = re.compile(r"%(?:\(\w+\))?[sd]|\{\w*\}")

pytestmark = pytest.mark.parametrize("catalog_path", CATALOG_PATHS)


@pytest.fixture(scope="module")
def extracted_directory(tmp_path_factory):
    """A copy of the apps whose catalogs makemessages has updated from the source."""
    if shutil.which("xgettext") is None and "CI" not in os.environ:
        pytest.skip("GNU gettext is not installed")
    output_directory = tmp_path_factory.mktemp("catalogs") / "watchpost"
    shutil.copytree(APPS_DIRECTORY, output_directory, ignore=shutil.ignore_patterns("__pycache__"))
    for app_name in APP_NAMES:
        (output_directory / app_name / "locale").mkdir(exist_ok=True)
        with chdir(output_directory / app_name):
            call_command("makemessages", locale=LANGUAGES, no_obsolete=True, verbosity=0)
    return output_directory


def read_entries(catalog_path, directory=APPS_DIRECTORY):
    """Return no entries for an app without translatable text, which has no catalog."""
    po_path = directory / catalog_path
    return polib.pofile(str(po_path)) if po_path.exists() else []


def read_compiled_entries(catalog_path):
    mo_path = (APPS_DIRECTORY / catalog_path).with_suffix(".mo")
    return polib.mofile(str(mo_path)) if mo_path.exists() else []


def get_translations(entry):
    return list(entry.msgstr_plural.values()) or [entry.msgstr]


def map_translations(entries):
    return {entry.msgid_with_context: get_translations(entry) for entry in entries}


def find_placeholders(text):
    return set(PLACEHOLDER_PATTERN.findall(text))


def test_catalog_has_exactly_the_messages_of_the_source(catalog_path, extracted_directory):
    expected_messages = set(map_translations(read_entries(catalog_path, extracted_directory)))

    assert set(map_translations(read_entries(catalog_path))) == expected_messages


def test_every_message_is_translated(catalog_path):
    assert [entry.msgid for entry in read_entries(catalog_path) if not entry.translated()] == []


def test_every_translation_has_the_placeholders_of_its_message(catalog_path):
    mismatched_translations = [
        translation
        for entry in read_entries(catalog_path)
        for translation in get_translations(entry)
        if find_placeholders(translation) != find_placeholders(entry.msgid_plural or entry.msgid)
    ]

    assert mismatched_translations == []


def test_compiled_catalog_is_current(catalog_path):
    compiled_entries = read_compiled_entries(catalog_path)

    assert map_translations(compiled_entries) == map_translations(read_entries(catalog_path))
