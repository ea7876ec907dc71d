{% extends "sqladmin_original/base.html" %}
{% block head_tail %}
<link rel="stylesheet" href="{{ url_for('admin:statics', path='console.css') }}">
{% endblock %}
