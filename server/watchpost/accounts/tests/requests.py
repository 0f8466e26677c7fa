"""Requests to the Accounts routes, with valid defaults."""

from rest_framework.test import APIClient

from watchpost.accounts.tests.factories import PASSWORD

NEW_EMAIL = "customer@example.com"


def post_sign_up(*, headers=None, address="192.0.2.1", **fields):
    body = {"name": "Customer", "email": NEW_EMAIL, "password": PASSWORD, "acceptedTerms": True}
    return APIClient().post("/auth/signup", body | fields, headers=headers, REMOTE_ADDR=address)


def post_sign_in(email, password=PASSWORD, *, headers=None, address="192.0.2.1"):
    body = {"email": email, "password": password}
    return APIClient().post("/auth/signin", body, headers=headers, REMOTE_ADDR=address)


def post_refresh(refresh_token, *, headers=None):
    return APIClient().post("/auth/refresh", {"refreshToken": refresh_token}, headers=headers)


def post_password_reset(email, *, address="192.0.2.1"):
    return APIClient().post("/auth/password-reset", {"email": email}, REMOTE_ADDR=address)


def get_account(access_token):
    return APIClient().get("/account", headers={"Authorization": f"Bearer {access_token}"})


def get_errors(response):
    return [(error["attr"], error["code"]) for error in response.json()["errors"]]
