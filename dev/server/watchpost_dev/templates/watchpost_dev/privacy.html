{% extends "./base.html" %}

{% block heading %}Privacy{% endblock %}
{% block main %}
  <section class="panel" aria-labelledby="privacy-title">
    {% include "./panel_header.html" with id="privacy-title" icon="document" title="Privacy policy" description="Linked from Sign up" %}
    <p>Whoever operates a Watchpost server publishes their own privacy policy and sets <code>PRIVACY_URL</code> to that address.</p>
  </section>
{% endblock %}
