{% load static %}<svg class="icon" aria-hidden="true"><use href="{% static 'accounts/icons.svg' %}#{{ name }}"></use></svg>
