{% extends "card_payments/base.html" %}
{% block title %}{{ text[message_name ~ "_title"] }}{% endblock %}
{% block header %}<h1>Callstride</h1>{% endblock %}
{% block content %}
  <section class="centered">
    <h2>{{ self.title() }}</h2>
    <p>{{ text[message_name ~ "_message"] }}</p>
  </section>
{% endblock %}
