{% extends "./base.html" %}

{% block heading %}Terms{% endblock %}
{% block main %}
  <section class="panel" aria-labelledby="terms-title">
    {% include "./panel_header.html" with id="terms-title" icon="document" title="Terms of service" description="Linked from Sign up" %}
    <p>Whoever operates a Watchpost server publishes their own terms of service and sets <code>TERMS_URL</code> to that address.</p>
  </section>
{% endblock %}
