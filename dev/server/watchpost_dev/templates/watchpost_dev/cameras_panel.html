{% load static %}
<section class="panel" aria-labelledby="cameras-title">
  {% include "./panel_header.html" with id="cameras-title" icon="camera" title="Cameras" description="Each event goes through POST /events to every member of the source's site." %}
  <div class="event-options">
    <label class="field">
      Source token
      <input id="source-token" value="{{ source_token }}" autocomplete="off" spellcheck="false">
    </label>
    <label class="field">
      Severity
      <select id="severity">
        <option value="">Default of the type</option>
        {% for severity in severities %}
          <option value="{{ severity }}">{{ severity.label }}</option>
        {% endfor %}
      </select>
    </label>
    <label class="checkbox"><input id="attach-frames" type="checkbox" checked> Attach frames</label>
  </div>
  <ul class="scenes">
    {% for card in cards %}
      <li class="scene severity-{{ card.severity }}">
        <div class="scene-image">
          <img src="{{ card.image_url }}" alt="">
          <span class="severity-badge">
            {% include "./icon.html" with name=card.severity %} {{ card.severity.label }}
          </span>
          {% if card.scene.frames|length > 1 %}
            <span class="frame-count">
              {% include "./icon.html" with name="images" %} {{ card.scene.frames|length }}
            </span>
          {% endif %}
        </div>
        <div class="scene-content">
          <h3>{% include "./icon.html" with name=card.scene.type %} {{ card.title }}</h3>
          <p class="caption grow">
            {{ card.scene.camera_name }}{% if card.scene.zone_name %} · {{ card.scene.zone_name }}{% endif %}
          </p>
          <button
            type="button"
            class="button"
            aria-label="Send event: {{ card.title }}, {{ card.scene.camera_name }}"
            data-title="{{ card.title }}"
            data-event="{{ card.event_json }}"
            data-frame-urls="{{ card.frame_urls_json }}"
          >
            {% include "./icon.html" with name="send" %} Send event
          </button>
        </div>
      </li>
    {% endfor %}
  </ul>
  <script type="module" src="{% static 'watchpost_dev/cameras.js' %}"></script>
</section>
