{% extends "./base.html" %}

{% block header_class %}wide{% endblock %}
{% block heading %}Simulator{% endblock %}
{% block subheading %}The systems around Watchpost, for development{% endblock %}
{% block header_actions %}
  <a class="header-button" href="{% url 'admin:index' %}">
    {% include "./icon.html" with name="administration" %} Administration
  </a>
{% endblock %}

{% block main_class %}wide columns{% endblock %}
{% block main %}
  {% include "./cameras_panel.html" %}
  <div class="stack">
    {% include "./website_panel.html" %}
    {% include "./mailbox_panel.html" %}
  </div>
{% endblock %}
