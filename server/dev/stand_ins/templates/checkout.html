{% set is_arabic = charge.language == "ar" %}
<!doctype html>
<html lang="{{ charge.language }}" dir="{{ 'rtl' if is_arabic else 'ltr' }}">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Test card processor</title>
  <style>
    body { font-family: system-ui, sans-serif; max-width: 22rem; margin: 3rem auto; padding: 0 1rem; text-align: center; }
    button { display: block; width: 100%; margin-top: 0.75rem; padding: 1rem; font: inherit; border: 1px solid #4b5563; border-radius: 0.75rem; background: white; }
    button:first-child { background: #111827; color: white; }
  </style>
  <p>{{ "بوابة دفع تجريبية" if is_arabic else "Test card processor" }}</p>
  <h1 dir="ltr">{{ charge.currency }} {{ amount }}</h1>
  {% if charge.status == "initiated" %}
  <form method="post">
    <button name="status" value="captured">{{ "ادفع" if is_arabic else "Pay" }}</button>
    <button name="status" value="pending">{{ "اتركها معلّقة" if is_arabic else "Leave pending" }}</button>
    <button name="status" value="declined">{{ "ارفض" if is_arabic else "Decline" }}</button>
  </form>
  {% else %}
  <a href="{{ charge.return_url }}">{{ "العودة إلى رفقة" if is_arabic else "Return to Rifqa" }}</a>
  <script>
    // The browser preview opens this page as a pop-up; a phone follows the return link.
    if (window.opener) window.close();
    else location.replace({{ charge.return_url | tojson }});
  </script>
  {% endif %}
</html>
