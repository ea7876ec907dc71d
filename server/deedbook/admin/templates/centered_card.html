{% extends "sqladmin/base.html" %}
{% block body %}
<main class="page page-center">
  <div class="container-tight py-4">
    <div class="card card-md">
      <div class="card-body text-center">
        <img src="{{ admin.logo_url }}" width="64" height="64" alt="">
        <h1 class="mt-3">{{ admin.title }}</h1>
        {% block card %}{% endblock %}
      </div>
    </div>
  </div>
</main>
{% endblock %}
