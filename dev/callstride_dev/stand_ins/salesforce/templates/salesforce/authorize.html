{% extends "salesforce/layout.html" %}
{% block content %}
<p>Callstride asks for access to your data. Any other username signs in to a new, empty org.</p>
<form method="post">
  <label>Username <input name="username" value="{{ username }}" required /></label>
  <button name="decision" value="allow">Allow</button>
  <button name="decision" value="deny">Deny</button>
</form>
{% endblock %}
