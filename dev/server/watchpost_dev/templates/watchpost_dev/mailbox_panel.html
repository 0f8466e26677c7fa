{% load static %}
<section id="mailbox" class="panel" aria-labelledby="mailbox-title">
  {% include "./panel_header.html" with id="mailbox-title" icon="mail" title="Mailbox" description="Receives every mail that this server sends." %}
  {% include "./polled_list.html" with icon="mail" empty_title="No mail yet" empty_description="Sign up, reset a password or invite a member." %}
  <template>
    <li>
      <button type="button" class="row mail-row" data-field="open">
        <span class="row-text">
          <strong data-field="subject"></strong>
          <span class="caption" data-field="details"></span>
        </span>
      </button>
    </li>
  </template>
  <dialog class="mail-dialog" aria-labelledby="mail-subject">
    <form class="panel-header" method="dialog">
      <div class="grow">
        <h2 id="mail-subject" data-field="subject"></h2>
        <p class="caption" data-field="details"></p>
      </div>
      <button class="icon-button" aria-label="Close">{% include "./icon.html" with name="close" %}</button>
    </form>
    <iframe title="Mail content" data-field="content" sandbox="allow-scripts allow-popups allow-popups-to-escape-sandbox"></iframe>
  </dialog>
  <script type="module" src="{% static 'watchpost_dev/mailbox.js' %}"></script>
</section>
