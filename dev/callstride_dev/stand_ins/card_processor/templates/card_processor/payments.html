{% extends "card_processor/base.html" %}
{% block content %}
<h1>Card payments</h1>
{% for payment in sessions | reverse %}
<form method="post" action="{{ url_for('.refund_payment', session_id=payment.id) }}">
  <p>{{ payment.description }}: {{ format_amount(payment) }}</p>
  {% if payment.refunded_amount %}<p>Refunded</p>{% else %}<button>Refund</button>{% endif %}
</form>
{% else %}
<p>Pay an invoice through its pay link to see it here.</p>
{% endfor %}
{% endblock %}
