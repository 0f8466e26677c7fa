from django.core import checks


def run_push_checks():
    messages = checks.run_checks(tags=["push"], include_deployment_checks=True)
    return {message.msg: message.id for message in messages}


def test_valid_credentials_pass(apns_gateway, fcm_gateway):
    assert run_push_checks() == {}


def test_platform_without_a_backend_is_a_warning(backend, settings):
    settings.PUSH_BACKENDS = {**settings.PUSH_BACKENDS, "android": None}

    [(text, check_id)] = run_push_checks().items()

    assert check_id == "push.W001"
    assert "platform=android" in text


def test_invalid_key_file_is_an_error_that_names_the_setting(backend, settings, tmp_path):
    settings.PUSH_BACKENDS = {
        **settings.PUSH_BACKENDS,
        "ios": "watchpost.push.backends.apns.ApnsBackend",
    }
    settings.APNS_KEY_ID = settings.APNS_TEAM_ID = "ABCDE12345"
    settings.APNS_KEY_FILE = tmp_path / "key.p8"
    settings.APNS_KEY_FILE.write_text("not a key")

    [(text, check_id)] = run_push_checks().items()

    assert check_id == "push.E001"
    assert text.startswith("APNS_KEY_FILE=")
