{% extends "admin/index.html" %}
{% load i18n static unfold %}

{% block extrastyle %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'sites/overview.css' %}">
{% endblock %}

{% block content %}
  <div class="overview">
    {% if perms.sites.add_site and perms.sites.add_invitation and perms.sites.add_eventsource %}
      <section class="overview-setup">
        <h2>{% translate "Get alerts onto phones in three steps" %}</h2>
        <ol class="overview-grid">
          <li>
            <a href="{% url 'admin:sites_site_add' %}">
              <strong>{% translate "Create a site" %}</strong>
              {% translate "One for each location with its own team." %}
            </a>
          </li>
          <li>
            <a href="{% url 'admin:sites_invitation_add' %}">
              <strong>{% translate "Invite a member" %}</strong>
              {% translate "They accept by e-mail and sign in to the app." %}
            </a>
          </li>
          <li>
            <a href="{% url 'admin:sites_eventsource_add' %}">
              <strong>{% translate "Add an event source" %}</strong>
              {% translate "Hikvision, Frigate or any system that can call an HTTP API." %}
            </a>
          </li>
        </ol>
      </section>
    {% endif %}

    <div class="overview-grid">
      {% if perms.sites.view_site %}
        {% include "./count_card.html" with route="admin:sites_site_changelist" caption=_("sites") count=site_count %}
      {% endif %}
      {% if perms.sites.view_membership %}
        {% include "./count_card.html" with route="admin:sites_membership_changelist" caption=_("members") count=member_count %}
      {% endif %}
      {% if perms.sites.view_invitation %}
        {% include "./count_card.html" with route="admin:sites_invitation_changelist" caption=_("Open invitations") count=invitation_count %}
      {% endif %}
    </div>

    {% if perms.sites.view_eventsource %}
      {% component "unfold/components/card.html" with title=_("event sources")|capfirst %}
        <ul class="overview-sources">
          {% for source in sources %}
            {% include "./source_row.html" %}
          {% empty %}
            <li>{% translate "No event source is connected yet." %}</li>
          {% endfor %}
        </ul>
      {% endcomponent %}
    {% endif %}
  </div>
{% endblock %}
