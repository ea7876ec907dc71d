{% extends "centered_card.html" %}
{% block card %}
<p class="text-secondary" role="alert">{{ message }}</p>
<a class="btn btn-primary w-100" href="{{ url_for('admin:index') }}">Back to the start</a>
{% endblock %}
