"""Reads the mail that Django's test backend collects."""

import re

from django.core import mail


def get_latest_link():
    [link] = re.findall(r"^http\S+$", mail.outbox[-1].body, flags=re.MULTILINE)
    return link


def get_latest_html():
    [alternative] = mail.outbox[-1].alternatives
    return alternative.content
