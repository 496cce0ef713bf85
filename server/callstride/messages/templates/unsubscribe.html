<!doctype html>
<html lang="{{ language }}" dir="{{ direction }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>{{ translations[page_name ~ "_title"] }}</title>
    <style>
      body {
        margin: 0;
        padding: 15vh 16px;
        background: #f8fafc;
        color: #0f172a;
        font: 16px/1.5 system-ui, sans-serif;
      }
      main {
        max-width: 360px;
        margin: auto;
        padding: 28px;
        border: 1px solid #e2e8f0;
        border-radius: 16px;
        background: #fff;
        overflow-wrap: anywhere;
      }
      h1 {
        margin: 0;
        font-size: 22px;
        font-weight: 800;
      }
      p {
        margin: 8px 0 0;
        color: #475569;
      }
      button {
        width: 100%;
        min-height: 50px;
        margin-top: 20px;
        border: 0;
        border-radius: 14px;
        background: #2563eb;
        color: #fff;
        font: inherit;
        font-weight: 600;
        cursor: pointer;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>{{ translations[page_name ~ "_title"] }}</h1>
      <p>{{ translations[page_name ~ "_message"].format(company=company) }}</p>
      {% if page_name == "unsubscribe" %}
      <form method="post"><button>{{ translations.unsubscribe_button }}</button></form>
      {% endif %}
    </main>
  </body>
</html>
