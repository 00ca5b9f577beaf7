{% extends "base.html" %}
{% block title %}List not available{% endblock %}
{% block content %}
<main class="notice">
  <h1>This list is no longer here</h1>
  <p>
    Grocery lists are kept for {{ lifetime_days }} days. Open the recipe in Dogear and tap
    Groceries to make a fresh one.
  </p>
</main>
{% endblock %}
