"""Checks that every app's translation catalogs are complete and current.

To update them, run in server/watchpost:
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
LANGUAGES = [code for code, _name in settings.LANGUAGES if code != settings.LANGUAGE_CODE]
CATALOG_PATHS = [
    f"{locale_directory.parent.name}/locale/{language}/LC_MESSAGES/django.po"
    for locale_directory in sorted(APPS_DIRECTORY.glob("*/locale"))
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
    with chdir(output_directory):
        call_command("makemessages", locale=LANGUAGES, no_obsolete=True, verbosity=0)
    return output_directory


def read_entries(catalog_path, directory=APPS_DIRECTORY):
    return polib.pofile(str(directory / catalog_path))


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
    compiled_entries = polib.mofile(str((APPS_DIRECTORY / catalog_path).with_suffix(".mo")))

    assert map_translations(compiled_entries) == map_translations(read_entries(catalog_path))
