<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Salesforce stand-in</title>
    <style>
      body { max-width: 40rem; margin: 2rem auto; padding: 0 1rem; font: 15px/1.5 system-ui, sans-serif; }
      details { padding: 0.75rem 0; border-top: 1px solid lightgray; }
      label { display: grid; margin: 0.5rem 0; }
      input, textarea, button { padding: 0.5rem 0.75rem; font: inherit; }
      form { margin: 0.5rem 0; }
    </style>
  </head>
  <body>
    <h1>Salesforce stand-in</h1>
    {% block content %}{% endblock %}
  </body>
</html>
