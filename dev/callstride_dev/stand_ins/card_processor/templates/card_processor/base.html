<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Stand-in card processor</title>
    <style>
      body { max-width: 420px; margin: 32px auto; padding: 0 16px; font: 16px/1.5 system-ui; }
      button { width: 100%; min-height: 48px; margin-bottom: 8px; font: inherit; }
      aside { padding: 8px 12px; border-radius: 8px; background: #fffbeb; color: #92400e; }
    </style>
  </head>
  <body>
    <aside>Stand-in card processor. No money moves.</aside>
    {% block content %}{% endblock %}
  </body>
</html>
