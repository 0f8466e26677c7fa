{% extends "./base.html" %}

{% block heading %}Report{% endblock %}
{% block main %}
  <section class="panel" aria-labelledby="report-title">
    {% include "./panel_header.html" with id="report-title" icon="report_ready" title=scene.report_kind.label description=scene.camera_name %}
    <img class="report-image" src="{{ image_url }}" alt="{{ scene.report_kind.label }} of {{ scene.camera_name }}">
    <p>In production, “Open on website” opens the <code>webUrl</code> that the analytics system sent with the event.</p>
  </section>
{% endblock %}
