def test_request_without_a_token_is_refused(anonymous_client):
    assert anonymous_client.get("/analysis/uploads").status_code == 401


def test_access_token_of_a_user_is_refused(api_client):
    assert api_client.get("/analysis/uploads").status_code == 401


def test_routes_are_disabled_while_the_service_token_is_unset(anonymous_client, settings):
    settings.ANALYSIS_SERVICE_TOKEN = ""

    response = anonymous_client.get("/analysis/uploads", headers={"Authorization": "Bearer "})

    assert response.status_code == 404
