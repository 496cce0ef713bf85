<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Callstride dev mailbox</title>
  <style>
    body { margin: 0; background: #f8fafc; color: #0f172a; font: 15px/1.5 system-ui, sans-serif; }
    h1 { margin: 0; padding: 20px 24px; background: #0b1e3d; color: #fff; font-size: 22px; }
    main { max-width: 720px; margin: auto; padding: 16px; }
    article { margin-bottom: 12px; padding: 16px; border: 1px solid #e2e8f0; border-radius: 16px; background: #fff; }
    h2 { margin: 0; font-size: 17px; }
    small { color: #475569; }
    p { white-space: pre-wrap; overflow-wrap: anywhere; }
  </style>
  <h1>Dev mailbox</h1>
  <main>
    {% for message in messages %}
    <article>
      <h2>{{ message.subject }}</h2>
      <small>To {{ message.to }} · {{ message.headers.Date }}</small>
      <p dir="auto">{{ message.text | urlize }}</p>
      {% for name in message.attachments %}
      <a href="{{ url_for('.get_attachment', message_index=message.index, attachment_index=loop.index0) }}">{{ name }}</a>
      {% endfor %}
    </article>
    {% else %}
    <article>No mail yet. Request a sign-in code, then reload this page.</article>
    {% endfor %}
  </main>
</html>
