{% macro render_row(label, amount_minor, class_name="") %}
  <tr class="{{ class_name }}">
    <th scope="row">{{ label }}</th>
    <td><bdi>{{ format_money(amount_minor) }}</bdi></td>
  </tr>
{% endmacro -%}

<!doctype html>
<html lang="{{ language }}" dir="{{ direction }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta name="theme-color" content="#0b1e3d" />
    <title>{{ text.invoice.format(number=invoice.number) }} · {{ organization.name }}</title>
    {% if is_confirming %}<meta http-equiv="refresh" content="3" />{% endif %}
    <style>{% include "card_payments/page.css" %}</style>
  </head>
  <body>
    <header>
      <h1 dir="auto">{{ organization.name }}</h1>
      <p dir="auto">{{ organization.postal_address }}</p>
    </header>
    <main>
      <section class="centered">
        <div>
          {% if invoice.status == "paid" %}
            <p class="secondary">{{ text.paid }}</p>
            <p class="amount"><bdi>{{ format_money(invoice.paid_minor) }}</bdi></p>
          {% else %}
            <p class="secondary">{{ text.balance }}</p>
            <p class="amount"><bdi>{{ format_money(invoice.balance_minor) }}</bdi></p>
          {% endif %}
          {% if invoice.balance_minor %}
            <p class="secondary">{{ text.due.format(date=format_date(invoice.due_at)) }}</p>
          {% endif %}
        </div>
        {% if invoice.status == "paid" %}
          <p class="notice success" role="status">{{ text.paid_message }}</p>
        {% elif invoice.status == "void" %}
          <p class="notice" role="status">{{ text.void_message }}</p>
        {% elif is_confirming %}
          <p class="notice" role="status">{{ text.confirming_message }}</p>
        {% elif is_chargeable %}
          {% if error_code %}
            <p class="notice warning" role="alert">{{ text[error_code].format(seller=organization.name) }}</p>
          {% endif %}
          <form method="post" action="{{ invoice.pay_token }}"><button>{{ text.pay }}</button></form>
          <p class="secondary">{{ text.security_note }}</p>
        {% else %}
          <p class="notice">{{ text.no_cards_message.format(seller=organization.name) }}</p>
        {% endif %}
      </section>

      <section>
        <div>
          <h2>{{ text.invoice.format(number=invoice.number) }}</h2>
          <p class="secondary">{{ text.billed_to.format(name=invoice.customer_name) }}</p>
        </div>
        <table>
          <tbody>
            {% for line in invoice.lines %}
              <tr>
                <th scope="row">
                  <bdi>{{ line.description }}</bdi>
                  <p class="secondary">{{ format_decimal(line.qty) }} × <bdi>{{ format_money(line.unitPriceMinor) }}</bdi></p>
                </th>
                <td><bdi>{{ format_money(calculate_line_amount(line)) }}</bdi></td>
              </tr>
            {% endfor %}
          </tbody>
          <tfoot>
            {{ render_row(text.subtotal, invoice.subtotal_minor) }}
            {% if invoice.discount_minor %}{{ render_row(text.discount, -invoice.discount_minor) }}{% endif %}
            {% if invoice.tax_minor %}{{ render_row(text.tax, invoice.tax_minor) }}{% endif %}
            {{ render_row(text.total, invoice.total_minor, "total") }}
            {% if invoice.paid_minor %}
              {{ render_row(text.paid, -invoice.paid_minor) }}
              {{ render_row(text.balance, invoice.balance_minor, "total") }}
            {% endif %}
          </tfoot>
        </table>
      </section>
      <p class="secondary centered">{{ text.credit }}</p>
    </main>
  </body>
</html>
