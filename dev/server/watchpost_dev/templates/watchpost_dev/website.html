{% extends "./base.html" %}

{% block heading %}Your videos{% endblock %}
{% block main %}{% include "./website_panel.html" %}{% endblock %}
