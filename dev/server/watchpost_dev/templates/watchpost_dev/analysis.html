{% extends "./base.html" %}

{% block heading %}Analysis results{% endblock %}
{% block main %}
  <section class="panel" aria-labelledby="analysis-title">
    {% include "./panel_header.html" with id="analysis-title" icon="analysis_done" title="Analysis finished" description=job_id %}
    <p>The simulator does not analyse videos. In production, “Open on website” opens the <code>webUrl</code> that the analysis website sent with its result.</p>
    <a class="button" href="{% url 'dev-website' %}">Show all videos</a>
  </section>
{% endblock %}
