{% load i18n unfold %}

{% if setup_values %}
  {% translate "Set-up" as card_title %}
  {% component "unfold/components/card.html" with title=card_title class="mb-6" %}
    {% if has_new_token and original.kind != "frigate" %}
      {% translate "Copy these values now. The token is shown only this once." as warning %}
      {% include "unfold/helpers/messages/warning.html" with message=warning %}
    {% endif %}

    <p class="source-setup-introduction">
      {% if original.kind == "frigate" %}
        {% translate "Enter Frigate's MQTT broker and address below, and keep one bridge process running beside the server. It applies your changes within a few seconds." %}
      {% else %}
        {% if original.kind == "hikvision" %}
          {% translate "Enter these values as the device's alarm server (HTTP listening), and turn on “Notify Surveillance Center” for each event." %}
        {% else %}
          {% translate "Have your system post each event, and a heartbeat every minute if members should be told when it goes offline." %}
        {% endif %}
        {% if not has_new_token %}
          {% translate "SOURCE_TOKEN stands for the token, which cannot be shown again. If it is lost, rotate it." %}
        {% endif %}
      {% endif %}
    </p>

    <dl class="source-setup-values">
      {% for item in setup_values %}
        <dt class="font-semibold text-important" id="setup-label-{{ forloop.counter }}">{{ item.label }}</dt>
        <dd>
          <pre class="bg-base-50 rounded-default text-important dark:bg-base-800">{{ item.value }}</pre>
          <button
            type="button"
            class="border border-base-200 cursor-pointer font-medium rounded-default text-important dark:border-base-700"
            aria-describedby="setup-label-{{ forloop.counter }}"
            aria-live="polite"
            data-copied-label="{% translate 'Copied' %}"
          >{% translate "Copy" %}</button>
        </dd>
      {% endfor %}
    </dl>
  {% endcomponent %}
{% endif %}
