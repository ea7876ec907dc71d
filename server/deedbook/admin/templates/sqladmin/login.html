{% extends "centered_card.html" %}
{% block card %}
<p class="text-secondary">For content editors and administrators.</p>
<form method="post">
  <button class="btn btn-primary w-100">Continue with Google</button>
</form>
{% endblock %}
