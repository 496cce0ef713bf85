{% extends "salesforce/layout.html" %}
{% block content %}
<p>{{ username }} · {{ org.api_call_count }} API calls · {{ org.api_write_count }} records sent</p>
<form method="post" action="{{ url_for('.generate_records', username=username) }}">
  <button name="count" value="10">Add 10 records</button>
  <button formaction="{{ url_for('.revoke_access', username=username) }}">Revoke Callstride's access</button>
</form>
{% for record in records %}
<details>
  <summary>
    {{ record.FirstName or "" }} {{ record.LastName }} · {{ record.type }}
    {% if record.DoNotCall %}· Do Not Call{% endif %}
  </summary>
  <form method="post" action="{{ url_for('.edit_record', username=username, record_id=record.Id) }}">
    {% for name, length in field_lengths[record.type].items() if length %}
    <label>{{ name }} <textarea name="{{ name }}" rows="1">{{ record[name] or "" }}</textarea></label>
    {% endfor %}
    <button name="action" value="save">Save</button>
    <button name="action" value="toggle_dnc">Toggle Do Not Call</button>
    {% if record.type == "Lead" %}<button name="action" value="convert">Convert</button>{% endif %}
    <button name="action" value="delete">Delete</button>
  </form>
</details>
{% endfor %}
{% endblock %}
