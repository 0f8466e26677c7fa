{# Context: id, icon, title and description. #}
<header class="panel-header">
  <span class="icon-circle">{% include "./icon.html" with name=icon %}</span>
  <div class="grow">
    <h2 id="{{ id }}">{{ title }}</h2>
    <p class="caption">{{ description }}</p>
  </div>
</header>
