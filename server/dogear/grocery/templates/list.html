{% extends "base.html" %}
{% block title %}Grocery list{% endblock %}
{% block head %}<script type="module" src="static/page.js"></script>{% endblock %}
{% block actions %}<button type="button" id="print">Print</button>{% endblock %}
{% block content %}
<main>
  <h1>Grocery list</h1>
  {% if title %}<p class="subtitle">{{ title }}</p>{% endif %}
  <div class="summary">
    <span id="status" role="status">0 of {{ item_count }} in your basket</span>
    <button type="button" id="toggle-checked" disabled>Hide ticked</button>
    <progress max="{{ item_count }}" value="0" aria-labelledby="status"></progress>
  </div>
  <div class="aisles">
    {% for label, items in items_by_aisle.items() %}
    <section>
      <h2>{{ label }}</h2>
      <ul>
        {% for item in items %}
        <li>
          <label>
            <input type="checkbox" value="{{ item.index }}" autocomplete="off" />
            <span>
              <span class="item"><strong>{{ item.amount }}</strong>{{ item.remainder }}</span>
              {% if item.recipe_titles %}<small>{{ item.recipe_titles | join(" · ") }}</small>{% endif %}
            </span>
          </label>
        </li>
        {% endfor %}
      </ul>
    </section>
    {% endfor %}
  </div>
</main>
<footer>
  <button type="button" id="uncheck-all" disabled>Untick all</button>
  <p>
    Anyone with the link can see this list until {{ expires_at.day }} {{ expires_at.strftime("%B") }}.
    Ticks stay on this device.
  </p>
</footer>
{% endblock %}
