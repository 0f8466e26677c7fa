{% load i18n %}
<li>
  <a href="{% url 'admin:sites_eventsource_change' source.id %}">
    <strong class="text-important">{{ source.name }}</strong>
    {{ source.site.name }}
  </a>
  {% if source.is_offline %}<span class="overview-offline">{% translate "Offline" %}</span>{% endif %}
  {% if source.last_seen_at %}
    <span>{% blocktranslate with time=source.last_seen_at %}Last contact: {{ time }}{% endblocktranslate %}</span>
  {% else %}
    <span>{% translate "No contact yet" %}</span>
  {% endif %}
</li>
