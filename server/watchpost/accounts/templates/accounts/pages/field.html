{% load i18n %}
<div class="field">
  {% if field.widget_type == "checkbox" %}
    <label class="checkbox">{{ field }}<span>{{ field.label }}</span></label>
  {% else %}
    <label for="{{ field.id_for_label }}">{{ field.label }}</label>
    <div class="control">
      {{ field }}
      {% if field.widget_type == "password" %}
        {% include "./icon.html" with name="lock" %}
        <button class="password-toggle" type="button" aria-label="{% translate 'Show password' %}" aria-controls="{{ field.auto_id }}" aria-pressed="false" hidden>
          {% include "./icon.html" with name="eye" %}
          {% include "./icon.html" with name="eye-off" %}
        </button>
      {% else %}
        {% include "./icon.html" with name="account" %}
      {% endif %}
    </div>
  {% endif %}
  {% if field.errors %}<div role="alert">{{ field.errors }}</div>{% endif %}
  {% if field.help_text %}<p class="helptext" id="{{ field.auto_id }}_helptext"{% if field.errors %} hidden{% endif %}>{{ field.help_text }}</p>{% endif %}
</div>
