{% extends "./base.html" %}
{% load i18n %}
{# Context: title, description, form, submit_label and, optionally, note. #}

{% block main %}
  <section class="card">
    <h1>{{ title }}</h1>
    <p>{{ description }}</p>
    <form method="post" novalidate>
      {% csrf_token %}
      <div class="field">
        <label for="email">{% translate "E-mail" %}</label>
        <div class="control">
          <input id="email" type="email" autocomplete="username" value="{{ form.user.email }}" readonly>
          {% include "./icon.html" with name="email" %}
        </div>
      </div>
      {% for field in form %}{% include "./field.html" %}{% endfor %}
      <button class="button">{{ submit_label }}</button>
    </form>
  </section>
  {% if note %}
    <p class="note">{% include "./icon.html" with name="information" %}{{ note }}</p>
  {% endif %}
{% endblock %}
