{% load i18n static %}{% get_current_language as language %}<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{{ title }} · Watchpost</title>
    <link rel="icon" href="{% static 'accounts/icon.svg' %}">
    <link rel="stylesheet" href="{% static 'accounts/tokens.css' %}">
    <link rel="stylesheet" href="{% static 'accounts/pages.css' %}">
    <link rel="stylesheet" href="{% static 'accounts/forms.css' %}">
    <script src="{% static 'accounts/pages.js' %}" defer></script>
  </head>
  <body>
    <header class="brand">
      <img src="{% static 'accounts/logo.svg' %}" alt="" width="64" height="64">
      <p class="brand-name">Watchpost</p>
      <p>{% translate "Know what your cameras see." %}</p>
    </header>
    <main>{% block main %}{% endblock %}</main>
  </body>
</html>
