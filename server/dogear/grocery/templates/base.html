<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex, nofollow" />
    <meta name="format-detection" content="telephone=no" />
    <meta name="theme-color" content="#FBF7F1" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#17120F" media="(prefers-color-scheme: dark)" />
    <title>{% block title %}{% endblock %} · Dogear</title>
    <link rel="icon" href="static/icon.svg" />
    <link rel="stylesheet" href="static/page.css" />
    {% block head %}{% endblock %}
  </head>
  <body>
    <header class="masthead">
      <span class="brand"><img src="static/icon.svg" alt="" />Dogear</span>
      {% block actions %}{% endblock %}
    </header>
    {% block content %}{% endblock %}
  </body>
</html>
