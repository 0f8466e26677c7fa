{% load static %}<svg class="icon" aria-hidden="true"><use href="{% static 'watchpost_dev/icons.svg' %}#{{ name }}"></use></svg>
