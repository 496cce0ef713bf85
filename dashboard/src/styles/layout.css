.shell {
  display: grid;
  grid-template-columns: 236px minmax(0, 1fr);
  min-height: 100vh;
}
.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 24px;
  height: 100vh;
  padding: 24px 16px;
  overflow-y: auto;
  border-inline-end: 1px solid var(--border);
  background: var(--surface);
  nav {
    display: grid;
    flex: 1;
    align-content: start;
    gap: 4px;
  }
  nav a {
    display: flex;
    align-items: center;
    gap: 12px;
    min-height: 44px;
    padding: 0 12px;
    border-radius: 12px;
    color: var(--textSecondary);
  }
  nav a:hover {
    background: var(--slate-tint);
  }
  nav a[aria-current] {
    background: var(--blue-tint);
    color: var(--blue-text);
  }
  nav svg {
    font-size: 20px;
  }
}
.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  padding-inline: 4px;
  font-size: 22px;
  font-weight: 800;
  letter-spacing: -0.02em;
  img {
    width: 36px;
    border-radius: 11px;
  }
}
.page-header,
.page-body {
  padding: 24px max(24px, (100% - 1440px) / 2);
}
.page-header {
  background:
    radial-gradient(circle at calc(100% - 120px) -20px, var(--headerDisc) 190px, transparent 191px),
    var(--headerBackground);
  color: var(--onHeader);
  color-scheme: dark;
  /* Controls on the header use its own tokens in both themes. */
  --surface: var(--headerControl);
  --inputBackground: var(--headerControl);
  --border: var(--headerControlBorder);
  --borderStrong: var(--headerControlBorder);
  --textPrimary: var(--onHeader);
  --textSecondary: var(--onHeaderSecondary);
  --textMuted: var(--onHeaderSecondary);
  --primaryText: var(--headerAccent);
  option {
    background: var(--headerBackground);
  }
  select {
    max-width: 200px;
  }
}
.page-title {
  flex: 1 0 auto;
  max-width: 100%;
  min-height: 56px;
}
.banner {
  padding: 12px 24px;
  background: var(--amber-tint);
  color: var(--amber-text);
  font-weight: 600;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 480px), 1fr));
  align-items: start;
  gap: 16px;
}
.equal-height {
  align-items: stretch;
}
.card {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
.auth-page {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 24px;
  min-height: 100vh;
  padding: 16px;
  background: linear-gradient(var(--headerBackground), var(--headerGradientEnd));
  .brand {
    color: var(--onHeader);
    font-size: 28px;
  }
  .brand img {
    width: 48px;
    border-radius: 14px;
  }
  .card {
    width: min(420px, 100vw - 32px);
    padding: 28px;
    border-radius: 24px;
  }
  h1 {
    margin-bottom: 4px;
    font-size: 22px;
  }
  footer a {
    color: var(--onHeaderSecondary);
    font-size: 13px;
  }
}
.backdrop {
  position: fixed;
  inset: 0;
  background: var(--backdrop);
}
.modal,
.side-panel {
  position: fixed;
  padding: 24px;
  overflow-y: auto;
  border: 1px solid var(--border);
  outline: none;
  background: var(--surface);
}
.modal {
  inset: 0;
  width: 460px;
  height: fit-content;
  max-height: 88vh;
  margin: auto;
  border-radius: 24px;
}
.side-panel {
  inset-block: 0;
  inset-inline-end: 0;
  width: 500px;
}
.dialog-header {
  padding-inline-end: 44px;
  h2 {
    font-size: 22px;
  }
}
.dialog-close {
  position: absolute;
  top: 16px;
  inset-inline-end: 16px;
}
.panel-footer {
  position: sticky;
  bottom: -24px;
  margin-bottom: -24px;
  padding-block: 12px 16px;
  background: var(--surface);
}
.selection-bar,
.menu,
[data-sonner-toast].toast[data-styled] {
  border: 1px solid var(--borderStrong);
  border-radius: 16px;
  background: var(--surface);
  box-shadow: 0 8px 24px var(--shadow);
  color: var(--textPrimary);
  font-family: Inter, system-ui, sans-serif;
}
.selection-bar {
  position: fixed;
  inset: auto 0 24px;
  width: fit-content;
  margin: auto;
  padding: 8px;
  padding-inline-start: 20px;
}
@media (width < 1180px) {
  .shell {
    grid-template-columns: 100px minmax(0, 1fr);
  }
  .sidebar {
    align-items: center;
    padding-inline: 4px;
  }
  .sidebar nav {
    align-self: stretch;
  }
  .sidebar nav a {
    flex-direction: column;
    gap: 2px;
    padding: 8px 0;
    font-size: 12px;
    text-align: center;
  }
  .sidebar .brand span,
  .sidebar .identity .fill,
  .wide-only {
    display: none;
  }
  .page-header,
  .page-body {
    padding-inline: 16px;
  }
}
