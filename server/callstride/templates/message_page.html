<!doctype html>
<html lang="{{ language }}" dir="{{ direction }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta name="theme-color" content="#0b1e3d" />
    <title>{{ title }}</title>
    <style>
      :root {
        --page: #f8fafc;
        --card: #fff;
        --border: #e2e8f0;
        --text: #0f172a;
        --secondary: #475569;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --page: #121212;
          --card: #181818;
          --border: #ffffff26;
          --text: #fff;
          --secondary: #d1d1d1;
        }
      }
      body {
        margin: 0;
        padding: 56px 16px;
        background: var(--page) linear-gradient(#0b1e3d, #0b1e3d) top / 100% 180px no-repeat;
        color: var(--text);
        font: 16px/1.5 system-ui, sans-serif;
        text-align: center;
        overflow-wrap: anywhere;
      }
      header,
      h1 {
        margin: 0;
        font-size: 22px;
        font-weight: 800;
        line-height: 1.3;
      }
      header {
        color: #fff;
      }
      main {
        max-width: 360px;
        margin: 32px auto 0;
        padding: 28px;
        border: 1px solid var(--border);
        border-radius: 16px;
        background: var(--card);
      }
      p {
        margin: 8px 0 0;
        color: var(--secondary);
      }
      button {
        width: 100%;
        min-height: 50px;
        margin-top: 20px;
        border: 0;
        border-radius: 14px;
        background: #2563eb;
        color: #fff;
        font: 600 16px system-ui, sans-serif;
        cursor: pointer;
      }
    </style>
  </head>
  <body>
    <header>Callstride</header>
    <main>
      <h1>{{ title }}</h1>
      <p>{{ message }}</p>
      {% if button %}
      <form method="post"><button>{{ button }}</button></form>
      {% endif %}
    </main>
  </body>
</html>
