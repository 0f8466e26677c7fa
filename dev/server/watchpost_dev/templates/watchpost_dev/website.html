{% extends "./base.html" %}

{% block heading %}Videos{% endblock %}
{% block main %}{% include "./website_panel.html" %}{% endblock %}
