{% extends "./base.html" %}
{# Context: title, description, form, submit_label and, optionally, note. #}

{% block main %}
  <section class="card">
    <h1>{{ title }}</h1>
    <p>{{ description }}</p>
    <form method="post">
      {% csrf_token %}
      <p class="account">{% include "./icon.html" with name="email" %}{{ form.user.email }}</p>
      {# Tells password managers which account the password belongs to. #}
      <input type="text" autocomplete="username" value="{{ form.user.email }}" hidden>
      {% for field in form %}{% include "./field.html" %}{% endfor %}
      <button class="button">{{ submit_label }}</button>
    </form>
  </section>
  {% if note %}
    <p class="note">{% include "./icon.html" with name="information" %}{{ note }}</p>
  {% endif %}
{% endblock %}
