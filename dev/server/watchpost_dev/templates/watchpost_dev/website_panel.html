{% load static %}
<section id="website" class="panel" aria-labelledby="website-title" data-service-token="{{ analysis_service_token }}">
  {% include "./panel_header.html" with id="website-title" icon="analysis_done" title="Analysis website" description="An analysis finishes at once and notifies the video's owner." %}
  {% include "./polled_list.html" with icon="video" empty_title="No videos yet" empty_description="Upload a video in the app. It appears here when it is complete." %}
  <template>
    <li class="row video-row">
      <div class="row-text">
        <strong data-field="fileName"></strong>
        <span class="caption" data-field="details"></span>
      </div>
      <button type="button" class="button button-primary grow" data-field="start">Start analysis</button>
      <a class="icon-button" data-field="download" aria-label="Download" title="Download">
        {% include "./icon.html" with name="download" %}
      </a>
      <button type="button" class="icon-button" data-field="delete" aria-label="Delete" title="Delete">
        {% include "./icon.html" with name="delete" %}
      </button>
    </li>
  </template>
  <script type="module" src="{% static 'watchpost_dev/website.js' %}"></script>
</section>
