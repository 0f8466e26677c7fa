{# The markup that startListPolling() fills. Context: icon, empty_title and empty_description. #}
<div class="polled-list" data-state="loading">
  <p class="list-state list-loading caption">Loading…</p>
  <p class="list-error"></p>
  <div class="list-state list-empty">
    {% include "./icon.html" with name=icon %}
    <strong>{{ empty_title }}</strong>
    <p class="caption">{{ empty_description }}</p>
  </div>
  <ul></ul>
</div>
