{% load static %}<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Watchpost development server</title>
    <link rel="icon" href="{% static 'accounts/icon.svg' %}">
    <link rel="stylesheet" href="{% static 'accounts/tokens.css' %}">
    <link rel="stylesheet" href="{% static 'watchpost_dev/page.css' %}">
    <link rel="stylesheet" href="{% static 'watchpost_dev/controls.css' %}">
    <link rel="stylesheet" href="{% static 'watchpost_dev/lists.css' %}">
    <link rel="stylesheet" href="{% static 'watchpost_dev/scenes.css' %}">
  </head>
  <body>
    <header class="page-header">
      <div class="page-header-content {% block header_class %}narrow{% endblock %}">
        <img src="{% static 'accounts/logo.svg' %}" alt="Watchpost" width="48" height="48">
        <div class="grow">
          <h1>{% block heading %}{% endblock %}</h1>
          <p>{% block subheading %}Stand-in page of the development server{% endblock %}</p>
        </div>
        {% block header_actions %}{% endblock %}
      </div>
    </header>
    <main class="{% block main_class %}narrow{% endblock %}">
      {% block main %}{% endblock %}
      <p id="toast" class="toast" role="status"></p>
    </main>
  </body>
</html>
