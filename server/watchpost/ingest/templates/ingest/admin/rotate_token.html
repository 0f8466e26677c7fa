{% extends "admin/base_site.html" %}
{% load i18n unfold %}

{% block content %}
  {% translate "Replace this source's token?" as card_title %}
  {% url "admin:sites_eventsource_change" original.id as source_url %}
  <form method="post" class="max-w-2xl">
    {% csrf_token %}
    {% component "unfold/components/card.html" with title=card_title %}
      <p class="leading-relaxed mb-6">
        {% blocktranslate trimmed with name=original.name %}
          The current token stops working at once. Events from “{{ name }}” are refused until you
          enter the new token there.
        {% endblocktranslate %}
      </p>
      <div class="flex gap-3">
        {% component "unfold/components/button.html" with submit=1 variant="danger" %}
          {% translate "Rotate token" %}
        {% endcomponent %}
        {% component "unfold/components/button.html" with href=source_url variant="default" %}
          {% translate "Cancel" %}
        {% endcomponent %}
      </div>
    {% endcomponent %}
  </form>
{% endblock %}
