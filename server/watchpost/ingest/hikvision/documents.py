"""Decodes an EventNotificationAlert, in XML or JSON, into one tree representation."""

import json
import re
from typing import Any
from xml.etree.ElementTree import Element
from xml.etree.ElementTree import ParseError as XMLParseError

from defusedxml import DTDForbidden
from defusedxml.ElementTree import fromstring
from rest_framework.exceptions import ParseError

MAX_DOCUMENT_SIZE_BYTES = 1024 * 1024

JSON_OBJECT_START = re.compile(rb"(?:\xef\xbb\xbf)?\s*\{")
# Some cameras write a channel name such as "R&D" without escaping it.
UNESCAPED_AMPERSAND = re.compile(rb"&(?!(?:amp|lt|gt|quot|apos|#[0-9]+|#x[0-9a-fA-F]+);)")


def parse_document(content: bytes) -> Element:
    """Return the document as an element tree with lowercase tags and no namespaces."""
    if len(content) > MAX_DOCUMENT_SIZE_BYTES:
        raise ParseError(
            f"The document has {len(content)} bytes; the limit is {MAX_DOCUMENT_SIZE_BYTES}."
        )
    try:
        if JSON_OBJECT_START.match(content):
            return _convert_json("eventnotificationalert", json.loads(content))
        return _parse_xml(content)
    except DTDForbidden as error:
        raise ParseError("A DOCTYPE declaration is not allowed.") from error
    except (XMLParseError, ValueError, LookupError, RecursionError) as error:
        raise ParseError(f"The document is not valid XML or JSON: {error}") from error


def _parse_xml(content: bytes) -> Element:
    root = fromstring(UNESCAPED_AMPERSAND.sub(b"&amp;", content.strip()), forbid_dtd=True)
    for element in root.iter():
        element.tag = element.tag.rpartition("}")[2].lower()
    return root


def _convert_json(key: str, value: Any) -> Element:
    element = Element(key.lower())
    if isinstance(value, dict):
        element.extend([_convert_json(name, member) for name, member in value.items()])
    elif isinstance(value, list):
        element.extend([_convert_json("item", item) for item in value])
    elif value is not None:
        element.text = str(value)
    return element
