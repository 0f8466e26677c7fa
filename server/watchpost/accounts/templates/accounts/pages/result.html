{% extends "./base.html" %}
{# Context: title, description and is_success. #}

{% block main %}
  <section class="card result result-{{ is_success|yesno:'success,failure' }}">
    {% include "./icon.html" with name=is_success|yesno:"check,link-off" %}
    <h1>{{ title }}</h1>
    <p>{{ description }}</p>
  </section>
{% endblock %}
