{% extends "card_processor/base.html" %}
{% block content %}
<h1>Set up your account</h1>
<p>The real processor asks for business and bank details here.</p>
<form method="post"><button>Approve the account</button></form>
{% endblock %}
