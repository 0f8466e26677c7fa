def test_attr_names_the_request_field_in_camel_case(api_client):
    response = api_client.post("/messages/read-all", {"maxMessageId": "latest"})

    assert response.json() == {
        "type": "validation_error",
        "errors": [
            {"code": "invalid", "detail": "A valid integer is required.", "attr": "maxMessageId"}
        ],
    }


def test_null_character_in_the_url_is_refused(api_client):
    response = api_client.get("/messages?cursor=%00")

    assert response.json()["errors"][0]["code"] == "null_characters_not_allowed"


def test_error_that_quotes_a_lone_surrogate_is_rendered(api_client):
    body = r'{"severity": ["\ud800"]}'

    response = api_client.post("/messages/read-all", body, content_type="application/json")

    assert response.json()["errors"][0]["code"] == "invalid_choice"


def test_unknown_path_has_the_error_format(api_client):
    response = api_client.get("/messages/not-an-id")

    assert (response.status_code, response.json()["errors"][0]["code"]) == (404, "not_found")


def test_unknown_path_is_a_page_for_a_browser(anonymous_client):
    response = anonymous_client.get("/missing", headers={"Accept": "text/html,*/*;q=0.8"})

    assert (response.status_code, response["Content-Type"]) == (404, "text/html; charset=utf-8")


def test_accept_header_does_not_refuse_a_request(anonymous_client):
    assert anonymous_client.get("/config", headers={"Accept": "text/xml"}).status_code == 200
