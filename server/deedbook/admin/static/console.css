:root {
  --tblr-primary: #23706f;
  --tblr-primary-rgb: 35, 112, 111;
  --tblr-primary-darken: #1b5556;
  --tblr-link-color: #23706f;
  --tblr-link-color-rgb: 35, 112, 111;
  --tblr-body-bg: #f4f6f7;
}

aside.navbar,
aside.navbar .navbar {
  background: #1b5556;
}

aside.navbar .btn {
  border: 0;
  background: #ffffff24;
  color: #ffffff;
}

aside.navbar .navbar-nav .nav-link {
  color: #b9dcda;
}

aside.navbar .navbar-nav .nav-link.active {
  color: #ffffff;
  font-weight: 600;
}

.form-switch.h-100 {
  height: 2.25rem !important;
}

textarea.form-control {
  min-height: 20rem;
  font-family: var(--tblr-font-monospace);
}

input.btn[value="Save"] {
  background: var(--tblr-primary);
  color: #ffffff;
}
