import pytest
from rest_framework.exceptions import ParseError

from watchpost.core.parsers import MAX_JSON_DEPTH, MAX_JSON_VALUE_COUNT, parse_json


def test_keys_become_snake_case():
    assert parse_json(b'{"images": [{"base64Data": "x"}]}') == {"images": [{"base64_data": "x"}]}


def test_byte_order_mark_is_accepted():
    assert parse_json('{"name": "Kapu é"}'.encode("utf-8-sig")) == {"name": "Kapu é"}


@pytest.mark.parametrize("depth", [MAX_JSON_DEPTH + 1, 100_000])
def test_deep_nesting_is_refused(depth):
    with pytest.raises(ParseError, match="deeper than 32"):
        parse_json(b"[" * depth + b"]" * depth)


def test_too_many_values_are_refused():
    with pytest.raises(ParseError, match="more than 200000 values"):
        parse_json(b"[" + b"0," * MAX_JSON_VALUE_COUNT + b"0]")


@pytest.mark.parametrize("content", [b"{", b'{"x": NaN}', b'"\xff"', b"9" * 5000])
def test_invalid_json_is_refused(content):
    with pytest.raises(ParseError, match="JSON parse error"):
        parse_json(content)
