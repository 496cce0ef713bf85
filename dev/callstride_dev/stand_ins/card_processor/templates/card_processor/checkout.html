{% extends "card_processor/base.html" %}
{% block content %}
<h1>{{ format_amount(checkout) }}</h1>
<p>{{ checkout.description }}</p>
{% if checkout.status == "open" %}
<form method="post">
  {% if result == "declined" %}<p role="alert">Your card was declined.</p>{% endif %}
  <button name="result" value="approved">Pay with a test card</button>
  <button name="result" value="declined">Try a declined card</button>
</form>
{% else %}
<p role="alert">This checkout is {{ checkout.status }}.</p>
{% endif %}
<a href="{{ checkout.cancel_url }}">Back to the invoice</a>
{% endblock %}
