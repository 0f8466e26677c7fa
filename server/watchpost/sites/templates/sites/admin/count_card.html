{% load unfold %}
{% url route as href %}
{% component "unfold/components/card.html" with href=href %}
  {% component "unfold/components/text.html" %}{{ caption|capfirst }}{% endcomponent %}
  {% component "unfold/components/title.html" %}{{ count }}{% endcomponent %}
{% endcomponent %}
